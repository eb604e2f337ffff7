export function RefundReviewScreen(): null {
  return null;
}
