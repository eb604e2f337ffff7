export function OutcomeEditorScreen(): null {
  return null;
}
