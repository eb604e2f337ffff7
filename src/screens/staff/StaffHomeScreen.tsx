export function StaffHomeScreen(): null {
  return null;
}
