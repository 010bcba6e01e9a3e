import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { useSizeClass } from '@/components/theme';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { formatDay } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/text';
import { useStackNavigation } from '@/screens/routes';
import { RepSpeed } from './RepSpeed';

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
  const isCompact = useSizeClass() === 'compact';
  const { id: sessionId, bestRep } = session;
  const exercises = session.kind === 'profile' ? 'Profile test' : session.exerciseNames.join(', ');
  return (
    <ListRow
      hasChevron
      title={formatDay(session.startedAt, clock.now())}
      subtitle={joinDetails([exercises, formatCount(session.repCount, 'rep')])}
      trailing={
        bestRep && (
          <RepSpeed
            showsConditions
            rep={bestRep}
            bestKind={isAllTimeBest ? 'allTimeBest' : null}
            isInline={!isCompact}
          />
        )
      }
      onPress={() => navigation.navigate('SessionDetail', { sessionId, athleteId })}
    />
  );
}
