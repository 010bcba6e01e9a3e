export function RepDetailScreen(): null {
  return null;
}
