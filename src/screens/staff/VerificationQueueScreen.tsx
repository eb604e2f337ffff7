export function VerificationQueueScreen(): null {
  return null;
}
