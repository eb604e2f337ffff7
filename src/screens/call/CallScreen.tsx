export function CallScreen(): null {
  return null;
}
