import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/ScrollContent';
import type { Athlete } from '@/domain/entities';
import { TargetList } from '@/screens/athletes/targets/TargetList';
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
  onEdit: (athlete: Athlete) => void;
}

export function AthleteDetail({ athleteId, fallback, onEdit }: AthleteDetailProps): ReactNode {
  const overviewQuery = useAthleteOverview(athleteId);

  function renderOverview(overview: AthleteOverview | null): ReactNode {
    if (!overview) return fallback;
    const { athlete, bests, exerciseTargets, profiles, recentSessions } = overview;
    return (
      <ScrollContent key={athlete.id}>
        <AthleteSummaryCard overview={overview} onEdit={() => onEdit(athlete)} />
        <ProfileBanner overview={overview} />
        <ProfileCards overview={overview} />
        <RecentSessionsCard overview={overview} />
        {bests.length > 0 && <BestsCard bests={bests} />}
        {exerciseTargets.length > 0 && (
          <Card title="Targets">
            <TargetList exerciseTargets={exerciseTargets} />
          </Card>
        )}
        {(profiles.length > 0 || recentSessions.length > 0) && <ShareCard athleteId={athlete.id} />}
      </ScrollContent>
    );
  }

  return <QueryView query={overviewQuery}>{renderOverview}</QueryView>;
}
