export function TargetsScreen(): null {
  return null;
}
