export function AthleteHistoryScreen(): null {
  return null;
}
