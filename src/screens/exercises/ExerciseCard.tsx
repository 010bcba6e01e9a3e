import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RoundIcon } from '@/components/RoundIcon';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import type { Category, Exercise } from '@/domain/entities';
import {
  formatExerciseSummary,
  formatPreset,
  formatVolume,
} from '@/domain/exercises/exerciseSummary';
import { CATEGORY_LABELS, MODE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';

const CATEGORY_ICONS: Record<Category, { name: IconName; tone: Tone }> = {
  sprint: { name: 'flash', tone: 'primary' },
  changeOfDirection: { name: 'swap-horizontal', tone: 'success' },
  strength: { name: 'barbell', tone: 'warning' },
};

interface ExerciseCardProps {
  exercise: Exercise;
  onEdit: () => void;
  onDuplicate: () => void;
}

export function ExerciseCard({ exercise, onEdit, onDuplicate }: ExerciseCardProps): ReactNode {
  const units = useUnits();
  const { name, category, maxSpeedMs, eccentricLoadPct } = exercise;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${name}, ${formatExerciseSummary(exercise, units)}`}
        onPress={onEdit}
        style={styles.content}
      >
        <ListRow
          leading={<RoundIcon {...CATEGORY_ICONS[category]} />}
          title={name}
          subtitle={joinDetails([formatVolume(exercise, units), formatPreset(exercise, units)])}
          style={styles.heading}
        />
        <Row wrap gap="sm">
          <Badge tone="primary" label={MODE_LABELS[exercise.mode]} />
          <Badge label={CATEGORY_LABELS[category]} />
          {maxSpeedMs !== null && <Badge label={`Limit ${units.speed.formatValue(maxSpeedMs)}`} />}
          {eccentricLoadPct !== null && <Badge label={`Eccentric ${eccentricLoadPct}%`} />}
          {exercise.synchro && <Badge icon="link" label="Synchro" />}
        </Row>
      </Touchable>
      <IconButton
        icon="copy-outline"
        label={`Duplicate ${name}`}
        color="secondaryText"
        onPress={onDuplicate}
        style={styles.duplicate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  heading: { paddingRight: SIZES.touchTarget - SPACING.sm },
  duplicate: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
});
