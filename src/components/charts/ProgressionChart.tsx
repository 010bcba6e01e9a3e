import type { ReactNode } from 'react';
import type { Profile } from '@/domain/entities';
import type { Units } from '@/domain/units';
import { TrendChart } from './TrendChart';

interface ProgressionChartProps {
  profiles: readonly Pick<Profile, 'createdAt' | 'v0' | 'l0'>[];
  units: Units;
}

/** An athlete's v0 and L0 over time. */
export function ProgressionChart({ profiles, units }: ProgressionChartProps): ReactNode {
  const speedPoints = profiles.map(({ createdAt, v0 }) => ({ timestamp: createdAt, value: v0 }));
  const loadPoints = profiles.flatMap(({ createdAt, l0 }) =>
    l0 === null ? [] : { timestamp: createdAt, value: l0 },
  );
  return (
    <TrendChart
      series={[
        { name: 'Max speed v0', unit: units.speed, color: 'speed', points: speedPoints },
        { name: 'Zero-speed load L0', unit: units.load, color: 'force', points: loadPoints },
      ]}
    />
  );
}
