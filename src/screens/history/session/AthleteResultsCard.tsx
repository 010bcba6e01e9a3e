import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { formatTimeOfDay } from '@/domain/dates';
import type { Rep } from '@/domain/entities';
import { formatRepConditions } from '@/domain/results/historyText';
import {
  type AthleteResults,
  listValidReps,
  type RepResult,
} from '@/domain/results/sessionResults';
import { formatCount, joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { useStackNavigation } from '@/screens/routes';
import { RepSpeed } from '../RepSpeed';

/** As in the live session, only valid reps are numbered. */
function formatRepTitle(rep: Rep, earlierResults: RepResult[]): string {
  if (rep.status === 'discarded') return `Rep at ${formatTimeOfDay(rep.recordedAt)}`;
  return `Rep ${listValidReps(earlierResults.map((result) => result.rep)).length + 1}`;
}

export function AthleteResultsCard({
  athlete,
  validRepCount,
  exercises,
}: AthleteResults): ReactNode {
  const navigation = useStackNavigation();
  const colors = useColors();
  const units = useUnits();
  return (
    <Card style={styles.card}>
      <ListRow
        title={athlete.name}
        subtitle={formatCount(validRepCount, 'rep')}
        leading={<Avatar name={athlete.name} />}
      />
      {exercises.map(({ exerciseId, exerciseName, results }) => (
        <View key={exerciseId}>
          <View style={[styles.heading, { backgroundColor: colors.background }]}>
            <AppText
              role="heading"
              variant="caption"
              weight="semibold"
              color="secondaryText"
              numberOfLines={2}
            >
              {exerciseName}
            </AppText>
          </View>
          <DividedList>
            {results.map(({ rep, bestKind }, index) => (
              <ListRow
                key={rep.id}
                hasChevron
                title={formatRepTitle(rep, results.slice(0, index))}
                subtitle={joinDetails([
                  formatRepConditions(rep, units),
                  rep.finishTimeS !== null && units.time.formatValue(rep.finishTimeS),
                ])}
                trailing={<RepSpeed rep={rep} bestKind={bestKind} />}
                onPress={() => navigation.navigate('RepDetail', { repId: rep.id })}
                style={styles.rep}
              />
            ))}
          </DividedList>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  heading: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm - 2,
    borderRadius: SPACING.sm,
  },
  rep: { gap: SPACING.xs },
});
