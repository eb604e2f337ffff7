export function OutcomeScreen(): null {
  return null;
}
