export function SessionSetupScreen(): null {
  return null;
}
