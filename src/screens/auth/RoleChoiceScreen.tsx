export function RoleChoiceScreen(): null {
  return null;
}
