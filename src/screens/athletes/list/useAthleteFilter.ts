import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { AthleteListItem } from '@/database/repositories/AthleteRepository';
import type { Collection } from '@/domain/athletes/athleteCollections';
import { filterAthletes } from '@/domain/athletes/athleteFilter';
import type { AthleteDirectory } from '@/hooks/athleteQueries';

export interface AthleteFilterState {
  searchText: string;
  group: Collection | undefined;
  tagIds: string[];
  matches: AthleteListItem[];
  setSearchText: (searchText: string) => void;
  /** Null selects all groups. */
  selectGroup: (groupId: string | null) => void;
  toggleTag: (tagId: string) => void;
  clearFilter: () => void;
}

export function useAthleteFilter(directory: AthleteDirectory | undefined): AthleteFilterState {
  const [searchText, setSearchText] = useState('');
  const [groupId, setGroupId] = useState<string | null>(null);
  const [tagIds, setTagIds] = useState<string[]>([]);

  const matches = useMemo(() => {
    if (!directory) return [];
    const { group: groups, tag: tags } = directory.collections;
    // A selected group or tag that has since been deleted no longer filters.
    const collections = [...groups, ...tags].filter(
      ({ id }) => id === groupId || tagIds.includes(id),
    );
    return filterAthletes(directory.athletes, { searchText, collections });
  }, [directory, searchText, groupId, tagIds]);

  return {
    searchText,
    group: directory?.collections.group.find(({ id }) => id === groupId),
    tagIds,
    matches,
    setSearchText,
    selectGroup: setGroupId,
    toggleTag: (tagId) => setTagIds(xor(tagIds, [tagId])),
    clearFilter() {
      setSearchText('');
      setGroupId(null);
      setTagIds([]);
    },
  };
}
