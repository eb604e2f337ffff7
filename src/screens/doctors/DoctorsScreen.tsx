export function DoctorsScreen(): null {
  return null;
}
