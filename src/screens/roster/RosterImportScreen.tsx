export function RosterImportScreen(): null {
  return null;
}
