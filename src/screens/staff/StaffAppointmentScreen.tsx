export function StaffAppointmentScreen(): null {
  return null;
}
