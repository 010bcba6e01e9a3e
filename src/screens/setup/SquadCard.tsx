import { partition, xorBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { RoundIcon } from '@/components/RoundIcon';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import type { Collection } from '@/domain/athleteCollections';
import { listMemberIds } from '@/domain/squadSelection';
import { getFirstName } from '@/domain/text';
import { AthleteFormSheet } from '@/screens/athletes/AthleteFormSheet';
import { MemberList } from '@/screens/athletes/collections/MemberList';
import type { SetupOptions } from './useSetupOptions';

export interface SquadSelection {
  athleteIds: string[];
  /** The groups and tags whose members were selected, before any individual change. */
  collections: Collection[];
}

interface SquadCardProps {
  options: SetupOptions;
  squad: SquadSelection;
  onChange: (squad: SquadSelection) => void;
}

/** Selects athletes by group, by tag or one by one. On a phone the list opens as a sheet. */
export function SquadCard({ options, squad, onChange }: SquadCardProps): ReactNode {
  const isCompact = useSizeClass() === 'compact';
  const [openSheet, setOpenSheet] = useState<'list' | 'form' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const setAthleteIds = (athleteIds: string[]): void => onChange({ ...squad, athleteIds });

  function toggleCollection(collection: Collection): void {
    const collections = xorBy(squad.collections, [collection], ({ id }) => id);
    onChange({ collections, athleteIds: listMemberIds(options.athletes, collections) });
  }

  // Members come first. Individual changes leave the order alone, so no row moves under a finger.
  const memberIds = new Set(listMemberIds(options.athletes, squad.collections));
  const athletes = partition(options.athletes, ({ id }) => memberIds.has(id)).flat();
  const list = (
    <MemberList athletes={athletes} memberIds={squad.athleteIds} onChange={setAthleteIds} />
  );
  const selectedIds = new Set(squad.athleteIds);
  const firstNames = athletes
    .filter(({ id }) => selectedIds.has(id))
    .map(({ name }) => getFirstName(name));

  return (
    <Card
      title="Athletes"
      accessory={
        <Button
          label="New athlete"
          icon="add"
          variant="link"
          onPress={() => setOpenSheet('form')}
        />
      }
      style={[styles.card, !isCompact && styles.fill]}
    >
      {options.collections.length > 0 && (
        <ChipScroller>
          {options.collections.map((collection) => (
            <Chip
              key={collection.id}
              label={collection.name}
              icon={collection.kind === 'group' ? 'people-outline' : 'pricetag-outline'}
              isSelected={squad.collections.some(({ id }) => id === collection.id)}
              onPress={() => toggleCollection(collection)}
            />
          ))}
        </ChipScroller>
      )}
      {isCompact ? (
        <ListRow
          hasChevron
          title="Choose athletes"
          subtitle={firstNames.join(', ') || 'Nobody selected yet'}
          leading={<RoundIcon name="people" />}
          onPress={() => setOpenSheet('list')}
        />
      ) : (
        list
      )}
      {openSheet === 'list' && (
        <Sheet
          hasList
          title="Choose athletes"
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          {list}
        </Sheet>
      )}
      {openSheet === 'form' && (
        <AthleteFormSheet
          onCreated={({ id }) => setAthleteIds([...squad.athleteIds, id])}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  fill: { flex: 1 },
});
