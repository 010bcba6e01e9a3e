import type { ReactNode } from 'react';
import { ListRow } from '@/components/ListRow';
import { useSizeClass } from '@/components/theme';
import { useAppServices } from '@/contexts/AppServicesContext';
import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { formatDay } from '@/domain/dates';
import { useStackNavigation } from '@/screens/routes';
import { RepSpeed } from './RepSpeed';
import { formatSessionContents } from './session/formatSessionContents';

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
  return (
    <ListRow
      hasChevron
      title={formatDay(session.startedAt, clock.now())}
      subtitle={formatSessionContents(session)}
      trailing={
        bestRep && (
          <RepSpeed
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
