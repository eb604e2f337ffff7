export function TimeOffScreen(): null {
  return null;
}
