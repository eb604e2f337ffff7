export function VisitScreen(): null {
  return null;
}
