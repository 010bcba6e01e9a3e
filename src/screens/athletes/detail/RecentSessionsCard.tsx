import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { AthleteSessionRow } from '@/screens/history/AthleteSessionRow';
import { useStackNavigation } from '@/screens/routes';
import type { AthleteOverview } from './readAthleteOverview';

export function RecentSessionsCard({ overview }: { overview: AthleteOverview }): ReactNode {
  const { athlete, recentSessions, bests } = overview;
  const navigation = useStackNavigation();
  if (recentSessions.length === 0) {
    return (
      <Card>
        <EmptyState
          isInline
          icon="stopwatch"
          title="No results yet"
          message="Sessions and all-time bests appear here after this athlete’s first rep."
        />
      </Card>
    );
  }
  // Only the latest best gets the badge, because the next card lists all of them.
  const latestBestSession = recentSessions.find(({ bestRep }) =>
    bests.some(({ id }) => id === bestRep?.id),
  );
  return (
    <Card
      title="Sessions"
      accessory={
        <Button
          variant="link"
          label="See all"
          aria-label="See all sessions"
          onPress={() => navigation.navigate('AthleteHistory', { athleteId: athlete.id })}
        />
      }
    >
      <DividedList>
        {recentSessions.map((session) => (
          <AthleteSessionRow
            key={session.id}
            session={session}
            athleteId={athlete.id}
            isAllTimeBest={session === latestBestSession}
          />
        ))}
      </DividedList>
    </Card>
  );
}
