export function RescheduleScreen(): null {
  return null;
}
