export function AvailabilityScreen(): null {
  return null;
}
