export function OutcomePreviewScreen(): null {
  return null;
}
