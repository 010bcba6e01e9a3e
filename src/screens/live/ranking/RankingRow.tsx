import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { useColors } from '@/components/theme';
import { ValueText } from '@/components/ValueText';
import { RADIUS, SPACING } from '@/constants/layout';
import { MODE_LABELS } from '@/domain/labels';
import { formatRepLoad } from '@/domain/results/historyText';
import type { RankingEntry, RankingMetric } from '@/domain/results/ranking';
import { joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { useSessionState } from '@/screens/control/SessionContext';
import { RECORD_BADGES } from '../recordBadges';
import { getMetricUnit } from './rankingText';

interface RankingRowProps {
  entry: RankingEntry;
  metric: RankingMetric;
  isHighlighted: boolean;
}

export function RankingRow({ entry, metric, isHighlighted }: RankingRowProps): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const { rep } = entry;
  const athlete = useSessionState(({ athletes }) =>
    athletes.find(({ id }) => id === rep.athleteId),
  );
  const exerciseMode = useSessionState(({ focusedLane }) => focusedLane.exercise?.mode);
  const unit = getMetricUnit(metric, units);
  return (
    <Row
      accessible
      role="listitem"
      gap="xs"
      align="flex-start"
      style={[styles.row, isHighlighted && { backgroundColor: colors.primaryTint }]}
    >
      <AppText isNumeric variant="detail" color="secondaryText" style={styles.rank}>
        {entry.rank}
      </AppText>
      <Column flex={1} gap="xs">
        <Row gap="xs">
          <AppText variant="detail" weight="semibold" numberOfLines={1} style={styles.name}>
            {athlete?.name}
          </AppText>
          <ValueText
            value={unit.formatNumber(entry.value)}
            unit={unit.symbol}
            variant="label"
            unitVariant="caption"
          />
        </Row>
        <View
          style={[
            styles.bar,
            { width: `${entry.leaderRatio * 100}%`, backgroundColor: colors.primaryAccent },
          ]}
        />
        <Row wrap gap="xs" justify="flex-end" style={styles.details}>
          <AppText variant="caption" color="secondaryText" style={styles.load}>
            {joinDetails([
              formatRepLoad(rep, units),
              rep.mode !== exerciseMode && MODE_LABELS[rep.mode],
            ])}
          </AppText>
          {entry.isSessionBest && entry.isAllTimeBest && (
            <View role="img" aria-label={RECORD_BADGES.allTimeBest.label}>
              <Icon name="trophy" size={14} color="force" />
            </View>
          )}
          {(entry.isSessionBest || entry.isAllTimeBest) && (
            <Badge {...RECORD_BADGES[entry.isSessionBest ? 'sessionBest' : 'allTimeBest']} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, borderRadius: RADIUS.control },
  rank: { minWidth: 18, flexShrink: 0 },
  name: { flex: 1 },
  bar: { height: 4, borderRadius: RADIUS.round },
  details: { minHeight: 22 },
  load: { flexGrow: 1, flexShrink: 0 },
});
