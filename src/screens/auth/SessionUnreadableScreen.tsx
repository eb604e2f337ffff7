export function SessionUnreadableScreen(): null {
  return null;
}
