import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { SPACING } from '@/constants/layout';
import type { Athlete } from '@/domain/entities';
import { AthleteFormSheet } from '@/screens/athletes/AthleteFormSheet';
import { AthleteDetail } from '@/screens/athletes/detail/AthleteDetail';
import { AthleteList, type AthleteListProps } from './AthleteList';

/** The list beside the detail of the selected athlete, or else of the first match. */
export function AthletePanes({ selectedId, ...listProps }: AthleteListProps): ReactNode {
  const [editedAthlete, setEditedAthlete] = useState<Athlete | null>(null);
  const { matches } = listProps.filter;
  const shownAthlete = matches.find(({ id }) => id === selectedId) ?? matches[0];

  function editAthlete(athlete: Athlete): void {
    // A rename can reorder the list, which would change the first match.
    listProps.onSelect(athlete.id);
    setEditedAthlete(athlete);
  }

  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <AthleteList {...listProps} selectedId={shownAthlete?.id} />
      </Column>
      <Column flex={2} style={styles.detailPane}>
        {shownAthlete ? (
          <AthleteDetail athleteId={shownAthlete.id} onEdit={editAthlete} />
        ) : (
          <EmptyState
            isInline
            icon="person"
            title="No athlete selected"
            message="Their profile, bests and sessions appear here."
          />
        )}
      </Column>
      {editedAthlete && (
        <AthleteFormSheet athlete={editedAthlete} onClose={() => setEditedAthlete(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The detail scrolls to the tab bar's edge, and has its own bottom padding.
  detailPane: { marginBottom: -SPACING.lg },
});
