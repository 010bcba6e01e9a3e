import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Session } from '@/domain/entities';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useStackNavigation } from '@/screens/routes';
import { listLocalSessions } from '@/services/training/localSessions';
import { useOpenTraining } from '../useOpenTraining';

/** Returns a function that reopens `session`, or null unless it is active on this device. */
export function useResumeSession(session: Session): (() => void) | null {
  const navigation = useStackNavigation();
  const { training } = useCoachServices();
  const { openProfileBuilder } = useOpenTraining();
  const { data: localSessions } = useDatabaseQuery({
    queryKey: ['localSessions'],
    tables: ['sessions'],
    read: listLocalSessions,
  });
  const resumeTraining = useAction('Couldn’t resume the session', async () => {
    await training.resumeSession();
    navigation.navigate('LiveSession');
  });

  if (!localSessions?.some(({ id }) => id === session.id)) return null;
  return session.kind === 'profile'
    ? () => openProfileBuilder(session.athleteIds)
    : () => resumeTraining.run();
}
