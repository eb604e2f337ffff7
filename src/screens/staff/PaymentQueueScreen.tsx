export function PaymentQueueScreen(): null {
  return null;
}
