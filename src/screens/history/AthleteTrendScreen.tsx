export function AthleteTrendScreen(): null {
  return null;
}
