import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { useSizeClass } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import type { Athlete } from '@/domain/entities';
import { AthleteDetail } from '@/screens/athletes/detail/AthleteDetail';
import { useStackNavigation } from '@/screens/routes';
import { AthleteList, type AthleteListProps } from './AthleteList';

interface AthletePanesProps extends AthleteListProps {
  onEdit: (athlete: Athlete) => void;
}

/** The list and, on a wide window, the detail of the selected athlete or else the first match. */
export function AthletePanes({
  directory,
  filter,
  selectedId,
  onSelect,
  onEdit,
}: AthletePanesProps): ReactNode {
  const navigation = useStackNavigation();
  const hasDetailPane = useSizeClass() === 'expanded';
  const shownAthlete = filter.matches.find(({ id }) => id === selectedId) ?? filter.matches[0];
  const openDetailScreen = useCallback(
    (athleteId: string) => navigation.navigate('AthleteDetail', { athleteId }),
    [navigation],
  );
  const selectionProps = hasDetailPane
    ? { selectedId: shownAthlete?.id, onSelect }
    : { onSelect: openDetailScreen };

  return (
    <Row flex={1} gap="lg" align="stretch">
      <AthleteList directory={directory} filter={filter} {...selectionProps} />
      {hasDetailPane && (
        <Column flex={2} style={styles.detailPane}>
          {shownAthlete ? (
            <AthleteDetail athleteId={shownAthlete.id} onEdit={onEdit} />
          ) : (
            <EmptyState
              isInline
              icon="person"
              title="No athlete selected"
              message="Their profile, bests and sessions appear here."
            />
          )}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The detail scrolls to the tab bar's edge, and has its own bottom padding.
  detailPane: { marginBottom: -SPACING.lg },
});
