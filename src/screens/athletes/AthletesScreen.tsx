export function AthletesScreen(): null {
  return null;
}
