export function ProfileHistoryScreen(): null {
  return null;
}
