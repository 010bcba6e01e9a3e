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
import { AthleteRows } from './AthleteRows';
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
      {filter.matches.length === 0 ? (
        <Card style={styles.noMatchCard}>
          <EmptyState
            isInline
            icon="search"
            title="No athletes match"
            message="Check the spelling, or choose fewer tags."
          >
            <Button label="Show all athletes" variant="secondary" onPress={filter.clearFilter} />
          </EmptyState>
        </Card>
      ) : (
        <AthleteRows
          athletes={filter.matches}
          tags={tags}
          filterKey={JSON.stringify([filter.searchText, filter.group?.id, filter.tagIds])}
          selectedId={selectedId}
          onSelect={onSelect}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  noMatchCard: { flex: 1 },
});
