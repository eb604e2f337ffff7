export function PatientProfileScreen(): null {
  return null;
}
