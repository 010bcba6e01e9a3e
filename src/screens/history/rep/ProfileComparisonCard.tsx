import type { ReactNode } from 'react';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { createMetric, MetricGrid } from '@/components/MetricGrid';
import { formatDate } from '@/domain/dates';
import { predictSpeed } from '@/domain/profile';
import {
  calculateProfileDeviation,
  formatProfileDeviation,
  getTotalLoad,
} from '@/domain/profiles/profileDeviation';
import { useUnits } from '@/hooks/useUnits';
import { useOpenTraining } from '../useOpenTraining';
import type { RepReport } from './useRepReport';

/** Renders nothing unless the athlete's load-velocity profile predicts this kind of sprint. */
export function ProfileComparisonCard({ report }: { report: RepReport }): ReactNode {
  const { rep, profile, isProfileOutdated } = report;
  const units = useUnits();
  const { openProfileBuilder } = useOpenTraining();
  const deviationPct = profile && calculateProfileDeviation(rep, profile);
  if (!profile || deviationPct === null) return null;

  const metrics = [
    createMetric('Expected speed', predictSpeed(profile, getTotalLoad(rep)), units.speed),
    createMetric('This run', rep.peakSpeedMs, units.speed),
  ];
  return (
    <Card
      title="Profile check"
      subtitle={`Profile of ${formatDate(profile.createdAt)}`}
      accessory={
        <Badge
          label={formatProfileDeviation(deviationPct)}
          tone={Math.round(deviationPct) < 0 ? 'warning' : 'success'}
        />
      }
    >
      <MetricGrid metrics={metrics} valueVariant="subheading" />
      {isProfileOutdated && (
        <Banner
          tone="primary"
          icon="refresh"
          title="Time for a new profile"
          message="Recent runs keep departing from this one."
          actions={[{ label: 'New profile', onPress: () => openProfileBuilder([rep.athleteId]) }]}
        />
      )}
    </Card>
  );
}
