import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import type { BadgeContent } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { RoundIcon } from '@/components/RoundIcon';
import { useSizeClass } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { ValueText } from '@/components/ValueText';
import { TONES } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { getFirstName, joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import type { LaneState } from '@/services/training/sessionState';
import { ArmButton } from './ArmButton';
import { formatLaneConditions, formatLaneName, CONTROL_STATUS_BADGES } from './laneText';
import { useSessionState, useTrainingSession } from './SessionContext';

/** A strip has no banners, so its status also stands for what they would say. */
function describeStatus({ status, problem, fault }: LaneState): BadgeContent {
  if (status === 'reconnecting') return { label: 'Reconnecting…', tone: 'warning' };
  if (status === 'idle' && (problem ?? fault)) return { label: 'Tap to check', tone: 'warning' };
  return CONTROL_STATUS_BADGES[status];
}

export function LaneStrip({ lane }: { lane: LaneState }): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const session = useTrainingSession();
  const rep = lane.lastResult?.rep;
  const repAthlete = useSessionState(({ athletes }) =>
    athletes.find(({ id }) => id === rep?.athleteId),
  );
  const focusedExerciseId = useSessionState((state) => state.focusedLane.exercise?.id);
  const status = describeStatus(lane);
  const laneName = formatLaneName(lane);
  const athleteName = lane.athlete?.name ?? 'No athlete';
  const exerciseName = lane.exercise?.id === focusedExerciseId ? null : lane.exercise?.name;
  const details = compact([exerciseName, formatLaneConditions(lane, units)]);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[`Switch to ${laneName}`, status.label, athleteName, ...details].join(', ')}
        onPress={() => session.focusLane(lane.id)}
        style={styles.summary}
      >
        <Row gap={isCompact ? 'xs' : 'md'}>
          {!isCompact && <RoundIcon name="swap-vertical" tone={status.tone} />}
          <Column flex={1}>
            <AppText
              variant="caption"
              weight="semibold"
              color={TONES[status.tone].foreground}
              numberOfLines={2}
            >
              {joinDetails([
                isCompact ? (lane.machines[0]?.name ?? laneName) : laneName,
                status.label,
              ])}
            </AppText>
            <AppText variant="label" numberOfLines={1}>
              {athleteName}
            </AppText>
            {details.map((text) => (
              <AppText key={text} variant="caption" color="secondaryText" numberOfLines={2}>
                {text}
              </AppText>
            ))}
          </Column>
          {rep && repAthlete && (
            <Column align="flex-end" style={styles.result}>
              <AppText variant="caption" color="secondaryText" numberOfLines={1}>
                {`Last: ${getFirstName(repAthlete.name)}`}
              </AppText>
              <ValueText
                value={rep.status === 'valid' ? units.speed.formatNumber(rep.peakSpeedMs) : null}
                unit={units.speed.symbol}
                variant={isCompact ? 'subheading' : 'title'}
                unitVariant="caption"
              />
            </Column>
          )}
        </Row>
      </Touchable>
      <ArmButton lane={lane} style={styles.arm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.xs, paddingLeft: SPACING.lg },
  summary: { flex: 1 },
  result: { maxWidth: '45%' },
  arm: { minWidth: 100, minHeight: SIZES.machineButton, paddingHorizontal: SPACING.sm },
});
