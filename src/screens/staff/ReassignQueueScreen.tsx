export function ReassignQueueScreen(): null {
  return null;
}
