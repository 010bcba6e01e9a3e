import { type ReactNode, useMemo, useState } from 'react';
import { Card } from '@/components/Card';
import { type Option, SegmentedControl } from '@/components/forms/SegmentedControl';
import { MetricGrid } from '@/components/MetricGrid';
import { ValueTable } from '@/components/ValueTable';
import { calculateRepetitions } from '@/domain/analysis/repetitions';
import type { Direction, Sample } from '@/domain/entities';
import { useUnits } from '@/hooks/useUnits';
import { createSpeedLossMetric } from '../createSpeedLossMetric';
import { Explanation } from './Explanation';

type Statistic = 'mean' | 'peak';

const STATISTIC_OPTIONS: Option<Statistic>[] = [
  { value: 'mean', label: 'Mean' },
  { value: 'peak', label: 'Peak' },
];
const CENTIMETRES_PER_METRE = 100;

export function RepetitionsCard({
  samples,
  direction,
}: {
  samples: Sample[];
  direction: Direction;
}): ReactNode {
  // A range of motion is shown like a height, in centimetres or inches.
  const { height: length, speed, force, power } = useUnits();
  const [statistic, setStatistic] = useState<Statistic>('mean');
  const repetitions = useMemo(() => calculateRepetitions(samples, direction), [samples, direction]);

  if (repetitions.length === 0) {
    return (
      <Card title="Repetitions">
        <Explanation text="The trace shows no complete repetition." />
      </Card>
    );
  }
  const metrics = [
    { label: 'Completed', value: String(repetitions.length) },
    createSpeedLossMetric(repetitions),
  ];
  const rows = repetitions.map((repetition, index) => ({
    label: String(index + 1),
    values: [
      length.fromSi(repetition.rangeM * CENTIMETRES_PER_METRE).toFixed(1),
      speed.formatNumber(repetition[`${statistic}SpeedMs`]),
      force.formatNumber(repetition[`${statistic}ForceN`]),
      power.formatNumber(repetition[`${statistic}PowerW`]),
    ],
  }));
  const headings = [
    `Range\n${length.symbol}`,
    `Speed\n${speed.symbol}`,
    `Force\n${force.symbol}`,
    `Power\n${power.symbol}`,
  ];
  return (
    <Card title="Repetitions" subtitle="The lifting phase of each">
      <MetricGrid metrics={metrics} />
      <SegmentedControl
        label="Values shown"
        options={STATISTIC_OPTIONS}
        value={statistic}
        onChange={setStatistic}
      />
      <ValueTable labelHeading="No." labelFlex={0.5} headings={headings} rows={rows} />
    </Card>
  );
}
