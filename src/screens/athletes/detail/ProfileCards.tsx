import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProfileChart } from '@/components/charts/ProfileChart';
import { ProgressionChart } from '@/components/charts/ProgressionChart';
import { EmptyState } from '@/components/EmptyState';
import { useAppServices } from '@/contexts/AppServicesContext';
import { calculateV0ChangePct } from '@/domain/athletes/athleteProgression';
import { formatDay } from '@/domain/dates';
import { formatChangePct } from '@/domain/results/trend';
import { formatCount, joinDetails } from '@/domain/text';
import { useUnits } from '@/hooks/useUnits';
import { ResponsiveColumns } from '@/screens/athletes/ResponsiveColumns';
import { useStackNavigation } from '@/screens/routes';
import type { AthleteOverview } from './readAthleteOverview';

function V0ChangeBadge({ changePct }: { changePct: number | null }): ReactNode {
  if (changePct === null) return null;
  const label = `v0 ${formatChangePct(changePct)}`;
  if (changePct > 0) return <Badge tone="success" icon="trending-up" label={label} />;
  if (changePct < 0) return <Badge tone="warning" icon="trending-down" label={label} />;
  return <Badge label={label} />;
}

/** The athlete's latest profile beside the progression of all their profiles. */
export function ProfileCards({
  overview: { athlete, profiles },
}: {
  overview: AthleteOverview;
}): ReactNode {
  const { clock } = useAppServices();
  const navigation = useStackNavigation();
  const units = useUnits();
  const [latestProfile] = profiles;

  if (!latestProfile) {
    return (
      <Card>
        <EmptyState
          isInline
          icon="analytics"
          title="No profile yet"
          message="Three to six sprints at different loads give this athlete’s max speed and their best training loads."
        />
      </Card>
    );
  }
  return (
    <ResponsiveColumns>
      <Card
        title="Latest profile"
        subtitle={joinDetails([
          formatDay(latestProfile.createdAt, clock.now()),
          formatCount(latestProfile.points.length, 'run'),
        ])}
        accessory={
          <Button
            variant="link"
            label="All profiles"
            onPress={() => navigation.navigate('ProfileHistory', { athleteId: athlete.id })}
          />
        }
        style={styles.chartCard}
      >
        <ProfileChart points={latestProfile.points} fit={latestProfile} units={units} />
      </Card>
      <Card
        title="Progression"
        subtitle={formatCount(profiles.length, 'profile')}
        accessory={<V0ChangeBadge changePct={calculateV0ChangePct(profiles)} />}
        style={styles.chartCard}
      >
        <ProgressionChart profiles={profiles} units={units} />
      </Card>
    </ResponsiveColumns>
  );
}

const styles = StyleSheet.create({
  chartCard: { flexGrow: 1, minHeight: 310 },
});
