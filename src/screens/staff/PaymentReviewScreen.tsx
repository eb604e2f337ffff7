export function PaymentReviewScreen(): null {
  return null;
}
