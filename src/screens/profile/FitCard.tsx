import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProfileChart } from '@/components/charts/ProfileChart';
import { EmptyState } from '@/components/EmptyState';
import { createMetric, MetricGrid } from '@/components/MetricGrid';
import { useSizeClass } from '@/components/theme';
import type { Profile, ProfileFit, ProfilePoint } from '@/domain/entities';
import { calculateDecrementLoad } from '@/domain/training/load';
import { useUnits } from '@/hooks/useUnits';

interface FitCardProps {
  fit: ProfileFit | null;
  points: ProfilePoint[];
  decrementPct: number;
  /** Drawn in grey behind the fit. */
  comparedProfile?: Profile;
}

export function FitCard({ fit, points, decrementPct, comparedProfile }: FitCardProps): ReactNode {
  const units = useUnits();
  const isCompact = useSizeClass() === 'compact';
  const { v0 = null, l0 = null, slope = null, r2 } = fit ?? {};
  if (points.length === 0) {
    return (
      <Card style={styles.card}>
        <EmptyState
          isInline
          icon="analytics"
          title="Three to six sprints make a profile"
          message="Each is a full-effort run at a heavier load. Rest about three minutes between them."
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <MetricGrid
        columnCount={isCompact ? 2 : 4}
        valueVariant={isCompact ? 'heading' : 'title'}
        metrics={[
          createMetric('Max speed v0', v0, units.speed),
          createMetric('Zero-speed load L0', l0, units.load),
          createMetric('Slope', slope, units.slope),
          { label: 'Fit R²', value: r2?.toFixed(3) ?? null },
        ]}
      />
      <View style={styles.chart}>
        <ProfileChart
          points={points}
          fit={fit}
          prescription={
            l0 === null ? null : { decrementPct, loadKg: calculateDecrementLoad(l0, decrementPct) }
          }
          comparedProfile={comparedProfile}
          units={units}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  chart: { flexGrow: 1, minHeight: 240 },
});
