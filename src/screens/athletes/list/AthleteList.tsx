import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { SearchField } from '@/components/forms/SearchField';
import type { AthleteDirectory } from '@/hooks/athleteQueries';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { AthleteRow } from './AthleteRow';
import { GroupSelector } from './GroupSelector';
import { SquadMenu } from './SquadMenu';
import type { AthleteFilterState } from './useAthleteFilter';

export interface AthleteListProps {
  directory: AthleteDirectory;
  filter: AthleteFilterState;
  selectedId?: string;
  onSelect: (athleteId: string) => void;
}

/** The search field, the group and tag filters, and the athletes that match them. */
export function AthleteList({
  directory,
  filter,
  selectedId,
  onSelect,
}: AthleteListProps): ReactNode {
  const pullToRefresh = usePullToRefresh();
  const tags = directory.collections.tag;
  return (
    <Column flex={1} gap="xs">
      <Row gap="sm">
        <Column flex={1}>
          <SearchField
            label="Search athletes"
            value={filter.searchText}
            onChangeText={filter.setSearchText}
          />
        </Column>
        <SquadMenu athletes={filter.matches} />
      </Row>
      <ChipScroller>
        <GroupSelector
          directory={directory}
          selectedGroup={filter.group}
          onSelect={filter.selectGroup}
        />
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={filter.tagIds.includes(id) ? 'checkmark' : undefined}
            isSelected={filter.tagIds.includes(id)}
            onPress={() => filter.toggleTag(id)}
          />
        ))}
      </ChipScroller>
      <Card style={styles.card}>
        {filter.matches.length === 0 ? (
          <EmptyState
            isInline
            icon="search"
            title="No athletes match"
            message="Check the spelling, or choose fewer tags."
          >
            <Button label="Show all athletes" variant="secondary" onPress={filter.clearFilter} />
          </EmptyState>
        ) : (
          <FlashList
            aria-label="Athlete list"
            data={filter.matches}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            // By default, rows that a wider filter adds at the top would stay out of view.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.rows}
            renderItem={({ item }) => (
              <AthleteRow
                athlete={item}
                tags={tags}
                isSelected={item.id === selectedId}
                onPress={onSelect}
              />
            )}
            {...pullToRefresh}
          />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  rows: { padding: 6 },
});
