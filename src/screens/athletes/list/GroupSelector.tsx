import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { type Collection, listMembers } from '@/domain/athletes/athleteCollections';
import { formatCount } from '@/domain/text';
import type { AthleteDirectory } from '@/hooks/athleteQueries';
import { useStackNavigation } from '@/screens/routes';

const ALL_GROUPS_LABEL = 'All groups';

interface GroupSelectorProps {
  directory: AthleteDirectory;
  selectedGroup: Collection | undefined;
  onSelect: (groupId: string | null) => void;
}

export function GroupSelector({
  directory: { athletes, collections },
  selectedGroup,
  onSelect,
}: GroupSelectorProps): ReactNode {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const label = selectedGroup?.name ?? ALL_GROUPS_LABEL;

  function renderOption(group: Collection | undefined): ReactNode {
    const isSelected = group?.id === selectedGroup?.id;
    return (
      <ListRow
        key={group?.id ?? ALL_GROUPS_LABEL}
        role="radio"
        aria-checked={isSelected}
        title={group?.name ?? ALL_GROUPS_LABEL}
        subtitle={formatCount((group ? listMembers(athletes, group) : athletes).length, 'athlete')}
        trailing={isSelected && <Icon name="checkmark-circle" size={26} color="primaryText" />}
        onPress={() => {
          onSelect(group?.id ?? null);
          setIsOpen(false);
        }}
      />
    );
  }

  function openManager(): void {
    setIsOpen(false);
    navigation.navigate('GroupsAndTags');
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`Group: ${label}`}
        tone={selectedGroup && 'primary'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Show a group"
          footer={
            <Button label="Manage groups and tags" variant="secondary" onPress={openManager} />
          }
          onClose={() => setIsOpen(false)}
        >
          <DividedList>{[undefined, ...collections.group].map(renderOption)}</DividedList>
        </Sheet>
      )}
    </>
  );
}
