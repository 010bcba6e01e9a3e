import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Session } from '@/domain/entities';
import { useStackNavigation } from '@/screens/routes';
import { useOpenTraining } from '../useOpenTraining';

/** Returns a function that reopens `session`, which must be active on this device. */
export function useResumeSession(session: Session): () => void {
  const navigation = useStackNavigation();
  const { training } = useCoachServices();
  const { openProfileBuilder } = useOpenTraining();
  const resumeTraining = useAction('Couldn’t resume the session', async () => {
    await training.resumeSession();
    navigation.navigate('LiveSession');
  });

  return session.kind === 'profile'
    ? () => openProfileBuilder(session.athleteIds)
    : () => resumeTraining.run();
}
