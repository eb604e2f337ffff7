export function ScheduleScreen(): null {
  return null;
}
