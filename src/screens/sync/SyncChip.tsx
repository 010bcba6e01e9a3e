export function SyncChip(): null {
  return null;
}
