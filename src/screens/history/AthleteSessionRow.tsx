import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { formatDay } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/text';
import { useStackNavigation } from '@/screens/routes';
import { RepSpeed } from './RepSpeed';
import { formatSessionExercises } from './session/formatSessionExercises';

interface AthleteSessionRowProps {
  /** Summarises this athlete's reps only. */
  session: SessionSummary;
  athleteId: string;
  isAllTimeBest: boolean;
}

export function AthleteSessionRow({
  session,
  athleteId,
  isAllTimeBest,
}: AthleteSessionRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { clock } = useAppServices();
  const { id: sessionId, bestRep } = session;
  return (
    <ListRow
      hasChevron
      title={formatDay(session.startedAt, clock.now())}
      subtitle={joinDetails([
        formatSessionExercises(session),
        formatCount(session.repCount, 'rep'),
      ])}
      trailing={bestRep && <RepSpeed rep={bestRep} bestKind={isAllTimeBest ? 'allTime' : null} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId, athleteId })}
    />
  );
}
