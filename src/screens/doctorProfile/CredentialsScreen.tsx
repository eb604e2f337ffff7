export function CredentialsScreen(): null {
  return null;
}
