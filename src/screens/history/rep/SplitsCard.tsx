import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ValueTable } from '@/components/ValueTable';
import type { Direction, Sample } from '@/domain/entities';
import { calculateSplits, SPLIT_SPACING } from '@/domain/splits';
import { useUnits } from '@/hooks/useUnits';
import { Explanation } from './Explanation';

export function SplitsCard({
  samples,
  direction,
}: {
  samples: Sample[];
  direction: Direction;
}): ReactNode {
  const { distance, time, speed } = useUnits();
  const spacingM = distance.toSi(SPLIT_SPACING);
  const splits = calculateSplits(samples, direction, spacingM);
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
          headings={[`Time ${time.symbol}`, `Split ${time.symbol}`, `Speed ${speed.symbol}`]}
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
