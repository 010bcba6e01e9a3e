import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { createMetric, type Metric, MetricGrid } from '@/components/MetricGrid';
import { useSizeClass } from '@/components/theme';
import { ValueText } from '@/components/ValueText';
import type { Rep } from '@/domain/entities';
import { formatRepConditions } from '@/domain/results/historyText';
import type { Units } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';
import { RepBadge } from '../RepBadge';
import type { RepReport } from './useRepReport';

function createTimeMetric(rep: Rep, { time, distance }: Units): Metric {
  const { finishTimeS, exerciseDistanceM } = rep;
  if (finishTimeS === null || exerciseDistanceM === null)
    return createMetric('Duration', rep.durationS, time);
  const label =
    rep.category === 'sprint'
      ? `Time to ${distance.formatValue(exerciseDistanceM)}`
      : 'Time out and back';
  return createMetric(label, finishTimeS, time);
}

export function RepSummary({ report }: { report: RepReport }): ReactNode {
  const { rep, athlete, isAllTimeBest } = report;
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const metrics = [
    createMetric('Peak force', rep.peakForceN, units.force),
    createMetric('Peak power', rep.peakPowerW, units.power),
    createTimeMetric(rep, units),
    createMetric('Total distance', rep.distanceM, units.distance),
  ];
  return (
    <>
      <Row wrap gap="xs">
        <Column gap="xs" style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {athlete.name}
          </AppText>
          <Row wrap gap="sm">
            <AppText variant="detail" color="secondaryText">
              {formatRepConditions(rep, units)}
            </AppText>
            <RepBadge rep={rep} bestKind={isAllTimeBest ? 'allTimeBest' : null} />
          </Row>
        </Column>
        <Column accessible aria-label={`Peak speed ${units.speed.formatValue(rep.peakSpeedMs)}`}>
          <ValueText
            value={units.speed.formatNumber(rep.peakSpeedMs)}
            unit={units.speed.symbol}
            variant="prescription"
            unitVariant="subheading"
            color={rep.status === 'valid' ? 'text' : 'secondaryText'}
          />
        </Column>
      </Row>
      <MetricGrid metrics={metrics} columnCount={isCompact ? 2 : 4} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexBasis: 240 },
});
