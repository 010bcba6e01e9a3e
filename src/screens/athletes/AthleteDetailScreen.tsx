export function AthleteDetailScreen(): null {
  return null;
}
