export function DoctorReviewScreen(): null {
  return null;
}
