import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/ScrollContent';
import type { Athlete } from '@/domain/entities';
import { ResponsiveColumns } from '@/screens/athletes/ResponsiveColumns';
import { TargetList } from '@/screens/athletes/targets/TargetList';
import { useStackNavigation } from '@/screens/routes';
import { AthleteSummaryCard } from './AthleteSummaryCard';
import { BestsCard } from './BestsCard';
import { ProfileBanner } from './ProfileBanner';
import { ProfileCards } from './ProfileCards';
import type { AthleteOverview } from './readAthleteOverview';
import { RecentSessionsCard } from './RecentSessionsCard';
import { ShareCard } from './ShareCard';
import { useAthleteOverview } from './useAthleteOverview';

interface AthleteDetailProps {
  athleteId: string;
  /** Shown if the athlete is deleted. */
  fallback?: ReactNode;
  /** Adds an Edit button, for a detail that has no screen header. */
  onEdit?: (athlete: Athlete) => void;
}

export function AthleteDetail({ athleteId, fallback, onEdit }: AthleteDetailProps): ReactNode {
  const navigation = useStackNavigation();
  const overviewQuery = useAthleteOverview(athleteId);

  function renderOverview(overview: AthleteOverview | null): ReactNode {
    if (!overview) return fallback;
    const { athlete, bests, exerciseTargets, profiles, recentSessions } = overview;
    const hasResults = profiles.length > 0 || recentSessions.length > 0;
    return (
      <ScrollContent key={athlete.id}>
        <AthleteSummaryCard overview={overview} onEdit={onEdit} />
        <ProfileBanner overview={overview} />
        <ProfileCards overview={overview} />
        <RecentSessionsCard overview={overview} />
        <ResponsiveColumns>
          {bests.length > 0 && <BestsCard bests={bests} />}
          <Column gap="md">
            {exerciseTargets.length > 0 && (
              <Card title="Targets">
                <TargetList
                  exerciseTargets={exerciseTargets}
                  onSelect={() => navigation.navigate('Targets', { athleteId: athlete.id })}
                />
              </Card>
            )}
            {hasResults && <ShareCard athleteId={athlete.id} />}
          </Column>
        </ResponsiveColumns>
      </ScrollContent>
    );
  }

  return <QueryView query={overviewQuery}>{renderOverview}</QueryView>;
}
