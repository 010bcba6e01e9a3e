import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { filterAthletes } from '@/domain/athletes/athleteFilter';
import type { Athlete } from '@/domain/entities';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

interface AthletePickerProps {
  /** The session whose athletes are listed first. */
  sessionId: string;
  excludedAthleteId?: string;
  onSelect: (athlete: Athlete) => void;
}

/** A searchable list of athletes, for the body of a sheet. */
export function AthletePicker({
  sessionId,
  excludedAthleteId,
  onSelect,
}: AthletePickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDatabaseQuery({
    queryKey: ['athletePicker', sessionId],
    tables: ['athletes', 'sessions'],
    read: async ({ athletes, sessions }) => {
      const memberIds = (await sessions.findSession(sessionId))?.athleteIds ?? [];
      const groups = partition(await athletes.listAthletes(), ({ id }) => memberIds.includes(id));
      return { memberIds, athletes: groups.flat() };
    },
  });

  const emptyState =
    searchText === '' ? (
      <EmptyState
        isInline
        icon="people"
        title="No other athletes"
        message="Add the athlete on the Athletes tab first."
      />
    ) : (
      <EmptyState
        isInline
        icon="search"
        title="No athletes match"
        message="Check the spelling, or type fewer letters."
      />
    );

  return (
    <>
      <SearchField label="Search athletes" value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} isInline>
        {({ athletes, memberIds }) => (
          <FlashList
            data={filterAthletes(athletes, { searchText }).filter(
              ({ id }) => id !== excludedAthleteId,
            )}
            keyExtractor={(athlete) => athlete.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            renderItem={({ item: athlete }) => (
              <ListRow
                title={athlete.name}
                subtitle={memberIds.includes(athlete.id) ? 'In this session' : undefined}
                leading={<Avatar name={athlete.name} />}
                onPress={() => onSelect(athlete)}
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}
