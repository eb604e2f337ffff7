export function EditDoctorProfileScreen(): null {
  return null;
}
