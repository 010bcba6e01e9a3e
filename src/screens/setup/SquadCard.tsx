import { partition } from 'es-toolkit';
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
import { getFirstName } from '@/domain/text';
import {
  listMemberIds,
  type SquadSelection,
  toggleCollection,
} from '@/domain/training/squadSelection';
import { MemberList } from '@/screens/athletes/collections/MemberList';
import type { SetupOptions } from './useSetupOptions';

interface SquadCardProps {
  options: SetupOptions;
  squad: SquadSelection;
  onChange: (squad: SquadSelection) => void;
  onCreateAthlete: () => void;
}

/** Selects athletes by group, by tag or one by one. On a phone the list opens as a sheet. */
export function SquadCard({
  options,
  squad,
  onChange,
  onCreateAthlete,
}: SquadCardProps): ReactNode {
  const isCompact = useSizeClass() === 'compact';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const setAthleteIds = (athleteIds: string[]): void => onChange({ ...squad, athleteIds });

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
      accessory={<Button label="New athlete" icon="add" variant="link" onPress={onCreateAthlete} />}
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
              onPress={() => onChange(toggleCollection(squad, collection, options.athletes))}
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
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        list
      )}
      {isSheetOpen && (
        <Sheet
          hasList
          title="Choose athletes"
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          {list}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  fill: { flex: 1 },
});
