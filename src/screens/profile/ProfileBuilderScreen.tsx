export function ProfileBuilderScreen(): null {
  return null;
}
