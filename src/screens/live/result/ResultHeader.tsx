import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge, type BadgeContent } from '@/components/Badge';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { useSizeClass } from '@/components/theme';
import { SIZES, SPACING } from '@/constants/layout';
import type { Rep } from '@/domain/entities';
import { formatRepConditions } from '@/domain/results/historyText';
import type { RepAssessment } from '@/domain/results/ranking';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { CONTROL_STATUS_BADGES, formatLaneConditions } from '@/screens/control/laneText';
import { useSessionState } from '@/screens/control/SessionContext';
import { RepCorrectionSheet } from '@/screens/history/RepCorrectionSheet';
import type { LaneState } from '@/services/training/sessionState';
import { RECORD_BADGES } from '../recordBadges';
import { useRepHistory } from '../useRepHistory';

const DISCARDED_BADGE: BadgeContent = { label: 'Discarded', tone: 'danger', icon: 'close-circle' };

interface ResultHeaderProps {
  lane: LaneState;
  /** Without it, the header describes the lane's next or current rep. */
  rep: Rep | undefined;
  record: RepAssessment['record'];
}

function selectBadge({ lane, rep, record }: ResultHeaderProps): BadgeContent | null {
  if (!rep) return CONTROL_STATUS_BADGES[lane.status];
  return rep.status === 'discarded' ? DISCARDED_BADGE : record && RECORD_BADGES[record];
}

export function ResultHeader(props: ResultHeaderProps): ReactNode {
  const { lane, rep } = props;
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const { sessionReps } = useRepHistory();
  const athlete = useSessionState(({ athletes }) =>
    rep ? athletes.find(({ id }) => id === rep.athleteId) : lane.athlete,
  );
  // The sheet keeps its rep when the correction, or a new result, changes the displayed one.
  const [correctedRep, setCorrectedRep] = useState<Rep>();

  const badge = selectBadge(props);
  const earlierReps = sessionReps.filter(
    ({ athleteId, status, recordedAt }) =>
      athleteId === athlete?.id && status === 'valid' && (!rep || recordedAt < rep.recordedAt),
  );
  return (
    <Row gap="sm" style={styles.header}>
      <Column flex={1}>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'} numberOfLines={1}>
          {athlete?.name ?? 'No athlete'}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'detail'} color="secondaryText" numberOfLines={1}>
          {joinDetails([
            `Rep ${earlierReps.length + 1}`,
            rep ? formatRepConditions(rep, units) : formatLaneConditions(lane, units),
          ])}
        </AppText>
      </Column>
      {badge && <Badge isLarge={!isCompact} {...badge} />}
      {rep && (
        <IconButton
          icon="create-outline"
          label="Correct this rep"
          color="secondaryText"
          onPress={() => setCorrectedRep(rep)}
          style={styles.correct}
        />
      )}
      {correctedRep && (
        <RepCorrectionSheet rep={correctedRep} onClose={() => setCorrectedRep(undefined)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget },
  correct: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
