export function DoctorProfilePreviewScreen(): null {
  return null;
}
