export function CareTeamScreen(): null {
  return null;
}
