export function DoctorProfileScreen(): null {
  return null;
}
