export function ConfirmBookingScreen(): null {
  return null;
}
