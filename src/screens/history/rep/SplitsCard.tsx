import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ValueTable } from '@/components/ValueTable';
import type { Rep, Sample } from '@/domain/entities';
import { calculateSplits, SPLIT_SPACING } from '@/domain/splits';
import { useUnits } from '@/hooks/useUnits';
import { Explanation } from './Explanation';

/** Keeps the last split of a distance that was rounded when it was converted from yards. */
const FINISH_TOLERANCE_M = 0.05;

export function SplitsCard({ samples, rep }: { samples: Sample[]; rep: Rep }): ReactNode {
  const { distance, time, speed } = useUnits();
  const spacingM = distance.toSi(SPLIT_SPACING);
  // Beyond the finish the athlete is slowing down.
  const maxDistanceM = (rep.exerciseDistanceM ?? Infinity) + FINISH_TOLERANCE_M;
  const splits = calculateSplits(samples, rep.direction, spacingM).filter(
    ({ distanceM }) => distanceM <= maxDistanceM,
  );
  const rows = splits.map(({ distanceM, timeS }, index) => {
    const sectionTimeS = timeS - (splits[index - 1]?.timeS ?? 0);
    return {
      label: distance.formatValue(distanceM),
      values: [
        time.formatNumber(timeS),
        time.formatNumber(sectionTimeS),
        speed.formatNumber(spacingM / sectionTimeS),
      ],
    };
  });
  return (
    <Card title="Splits" subtitle="Timed from the first movement">
      {rows.length > 0 ? (
        <ValueTable
          labelHeading="Distance"
          headings={[`Time\n${time.symbol}`, `Split\n${time.symbol}`, `Speed\n${speed.symbol}`]}
          rows={rows}
        />
      ) : (
        <Explanation
          text={`This run ended before the first split, at ${distance.formatValue(spacingM)}.`}
        />
      )}
    </Card>
  );
}
