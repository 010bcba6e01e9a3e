import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { useColors } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { ValueText } from '@/components/ValueText';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatRepLoad } from '@/domain/results/historyText';
import { getFirstName, joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState } from '@/screens/control/SessionContext';
import type { SessionState } from '@/services/training/sessionState';
import { isFocusedLaneRecording } from '../selectors';
import { RestTime } from './RestTime';
import type { AthleteSummary } from './useAthleteSummaries';

interface AthleteCardProps extends AthleteSummary {
  /** The two-line form for the phone's strip. */
  isSmall: boolean;
  onSelect: (athleteId: string) => void;
}

/** Returns "On B" for the athlete of another lane, and "Next" for the next of the focused lane. */
function getQueueLabel({ lanes, focusedLane }: SessionState, athleteId: string): string | null {
  if (focusedLane.athlete?.id === athleteId) return null;
  const machine = lanes.find(({ athlete }) => athlete?.id === athleteId)?.machines[0];
  if (!machine) return focusedLane.nextAthleteId === athleteId ? 'Next' : null;
  // Each machine type has its own A and B.
  const label = machine.type === focusedLane.machines[0]?.type ? machine.label : null;
  return `On ${label ?? machine.name}`;
}

export const AthleteCard = memo(function AthleteCard({
  athlete,
  latestRep,
  restStartedAt,
  hasAllTimeBest,
  isSmall,
  onSelect,
}: AthleteCardProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const { speed } = units;
  const isActive = useSessionState((state) => state.focusedLane.athlete?.id === athlete.id);
  const queueLabel = useSessionState((state) => getQueueLabel(state, athlete.id));
  const isRecording = useSessionState(isFocusedLaneRecording);
  const textColor = isActive ? 'onFill' : 'text';
  const detailColor = isActive ? 'onFill' : 'secondaryText';
  const activeStyle = isActive && { backgroundColor: colors.primaryFill };
  const speedText = latestRep ? speed.formatValue(latestRep.peakSpeedMs) : 'No result';
  const trophy = hasAllTimeBest && (
    <Icon name="trophy" size={isSmall ? 12 : 18} color={isActive ? 'trophy' : 'force'} />
  );
  const restTime = restStartedAt !== undefined && (
    <RestTime startedAt={restStartedAt} color={detailColor} />
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      aria-label={joinDetails([
        athlete.name,
        speedText,
        hasAllTimeBest && 'All-time best',
        queueLabel,
      ])}
      disabled={isRecording && !isActive}
      onPress={() => onSelect(athlete.id)}
      style={isSmall ? styles.smallCell : styles.cell}
    >
      {isSmall ? (
        <Card style={[styles.smallCard, activeStyle]}>
          <Row gap="xs">
            <AppText variant="detail" weight="semibold" color={textColor} numberOfLines={1}>
              {getFirstName(athlete.name)}
            </AppText>
            {trophy}
          </Row>
          <Row gap="sm">
            <AppText isNumeric variant="caption" color={detailColor} numberOfLines={1}>
              {speedText}
            </AppText>
            {restTime}
          </Row>
        </Card>
      ) : (
        <Card style={[styles.card, activeStyle]}>
          <Row gap="xs">
            <Avatar name={athlete.name} variant={isActive ? 'inverse' : 'tint'} />
            <Row flex={1} gap="xs" justify="flex-end">
              {queueLabel !== null && <Badge label={queueLabel} tone="primary" />}
              {trophy}
            </Row>
          </Row>
          <AppText variant="label" color={textColor} numberOfLines={1}>
            {athlete.name}
          </AppText>
          <ValueText
            value={latestRep ? speed.formatNumber(latestRep.peakSpeedMs) : null}
            unit={speed.symbol}
            unitVariant="caption"
            color={textColor}
            unitColor={detailColor}
          />
          <Row gap="xs" justify="space-between">
            <AppText isNumeric variant="caption" color={detailColor} numberOfLines={1}>
              {latestRep ? formatRepLoad(latestRep, units) : speedText}
            </AppText>
            {restTime}
          </Row>
        </Card>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { padding: SPACING.xs },
  card: { gap: SPACING.sm, padding: SPACING.md },
  smallCell: { paddingHorizontal: SPACING.xs },
  smallCard: {
    minWidth: 100,
    maxWidth: 200,
    gap: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADIUS.control,
  },
});
