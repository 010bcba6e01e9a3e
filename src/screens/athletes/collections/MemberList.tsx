import { FlashList } from '@shopify/flash-list';
import { difference, union, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { CheckboxRow } from '@/components/forms/CheckboxRow';
import { SearchField } from '@/components/forms/SearchField';
import { filterAthletes } from '@/domain/athletes/athleteFilter';
import type { Athlete } from '@/domain/entities';

/** Drawn in the first pass. By default FlashList adds two rows per pass and measures after each. */
const VISIBLE_ROW_COUNT = 12;

interface MemberListProps {
  athletes: Athlete[];
  memberIds: string[];
  onChange: (memberIds: string[]) => void;
  /** Fields above the list, which scroll with it to leave room beside the keyboard. */
  children?: ReactNode;
}

export function MemberList({
  athletes,
  memberIds,
  onChange,
  children,
}: MemberListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = filterAthletes(athletes, { searchText });
  const matchIds = matches.map(({ id }) => id);
  const areAllSelected = difference(matchIds, memberIds).length === 0;

  const header = (
    <Column gap="lg">
      {children}
      {athletes.length > 0 && (
        <Column gap="xs">
          {children !== undefined && (
            <AppText variant="detail" weight="semibold">
              Athletes
            </AppText>
          )}
          <SearchField label="Find an athlete" value={searchText} onChangeText={setSearchText} />
          {matches.length > 0 && (
            <Row justify="space-between">
              <AppText variant="detail" color="secondaryText">
                {memberIds.length} selected
              </AppText>
              <Button
                variant="link"
                label={areAllSelected ? 'Deselect all' : 'Select all'}
                onPress={() =>
                  onChange(
                    areAllSelected ? difference(memberIds, matchIds) : union(memberIds, matchIds),
                  )
                }
              />
            </Row>
          )}
        </Column>
      )}
    </Column>
  );
  const emptyState =
    athletes.length === 0 ? (
      <EmptyState
        isInline
        icon="people"
        title="No athletes yet"
        message="Add athletes on the Athletes tab, then choose them here."
      />
    ) : (
      <EmptyState
        isInline
        icon="search"
        title="No athletes match"
        message="Check the spelling, or clear the search."
      />
    );

  return (
    <FlashList
      data={matches}
      keyExtractor={({ id }) => id}
      overrideProps={{ initialDrawBatchSize: VISIBLE_ROW_COUNT }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: { id, name } }) => (
        <CheckboxRow
          title={name}
          leading={<Avatar name={name} />}
          value={memberIds.includes(id)}
          onChange={() => onChange(xor(memberIds, [id]))}
        />
      )}
    />
  );
}
