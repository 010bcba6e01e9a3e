export function LiveSessionScreen(): null {
  return null;
}
