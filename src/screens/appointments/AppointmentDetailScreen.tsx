export function AppointmentDetailScreen(): null {
  return null;
}
