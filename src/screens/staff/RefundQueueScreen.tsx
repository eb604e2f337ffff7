export function RefundQueueScreen(): null {
  return null;
}
