import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import type { Athlete } from '@/domain/entities';
import { formatCount } from '@/domain/text';
import { useOpenTraining } from '@/screens/history/useOpenTraining';
import { useStackNavigation } from '@/screens/routes';

/** The actions on many athletes at once. `athletes` are those that the list shows. */
export function SquadMenu({ athletes }: { athletes: Athlete[] }): ReactNode {
  const navigation = useStackNavigation();
  const { openProfileBuilder } = useOpenTraining();
  const [isOpen, setIsOpen] = useState(false);
  const actions: SheetAction[] = [
    {
      title: `Profile ${formatCount(athletes.length, 'athlete')}`,
      subtitle: 'Everyone in the list, one load at a time',
      icon: 'analytics',
      disabled: athletes.length === 0,
      onPress: () => openProfileBuilder(athletes.map(({ id }) => id)),
    },
    {
      title: 'Groups and tags',
      subtitle: 'Create, rename and assign athletes',
      icon: 'pricetags',
      onPress: () => navigation.navigate('GroupsAndTags'),
    },
    {
      title: 'Import a roster',
      subtitle: 'From a CSV file or a spreadsheet',
      icon: 'download',
      onPress: () => navigation.navigate('RosterImport'),
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        color="primaryText"
        backgroundColor="primaryTint"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title="More actions" actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A square as tall as the search field beside it.
  button: { width: 52, height: 52 },
});
