export function DoctorDetailScreen(): null {
  return null;
}
