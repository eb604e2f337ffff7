export function PreCallScreen(): null {
  return null;
}
