import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useTrainingSession } from '@/screens/control/SessionContext';
import { useStackNavigation } from '@/screens/routes';

/** Returns a function that asks for a confirmation, ends the session and opens its detail. */
export function useEndSession(): () => void {
  const { training } = useCoachServices();
  const session = useTrainingSession();
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();
  return useAction('Couldn’t end the session', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'End this session?',
      message: 'Every machine stops. The results stay in your history.',
      confirmLabel: 'End session',
      cancelLabel: 'Keep training',
    });
    if (!isConfirmed) return;
    await training.endSession(session);
    navigation.replace('SessionDetail', { sessionId: session.state.getValue().session.id });
  }).run;
}
