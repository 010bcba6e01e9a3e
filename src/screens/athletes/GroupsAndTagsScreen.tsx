export function GroupsAndTagsScreen(): null {
  return null;
}
