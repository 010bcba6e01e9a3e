import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useConfirmation } from '@/components/overlays/OverlayContext';
import { useAction } from '@/components/useAction';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import type { Session } from '@/domain/entities';
import { formatDayAndTime, getSessionTitle } from '@/domain/results/historyText';
import { formatCount, joinDetails } from '@/domain/text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useObservable } from '@/hooks/useObservable';
import { UnconfirmedStopBanner } from '@/screens/control/UnconfirmedStopBanner';
import { useResumeSession } from '@/screens/history/session/useResumeSession';
import { useStackNavigation } from '@/screens/routes';
import type { TrainingSession } from '@/services/training/TrainingSession';
import { countValidReps } from './selectors';

function MinimizedSessionBanner({ session }: { session: TrainingSession }): ReactNode {
  const navigation = useStackNavigation();
  const title = useObservable(session.state, (state) => getSessionTitle(state.session));
  const repCount = useObservable(session.state, countValidReps);
  return (
    <Banner
      tone="primary"
      icon="stopwatch"
      title="Session in progress"
      message={joinDetails([title, formatCount(repCount, 'rep')])}
      actions={[{ label: 'Return', onPress: () => navigation.navigate('LiveSession') }]}
    />
  );
}

function ResumableSessionBanner({ session }: { session: Session }): ReactNode {
  const { training } = useCoachServices();
  const requestConfirmation = useConfirmation();
  const startText = formatDayAndTime(session.startedAt, useCurrentTime());
  const resumeSession = useResumeSession(session);
  const abandonSession = useAction('Couldn’t abandon the session', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Abandon this session?',
      message: 'You won’t be able to resume it. Its finished reps stay in your history.',
      confirmLabel: 'Abandon session',
    });
    if (isConfirmed) await training.abandonSession();
  });
  return (
    <Banner
      icon="stopwatch"
      title="Towline closed during a session"
      message={joinDetails([getSessionTitle(session), startText])}
      actions={[
        { label: 'Abandon', onPress: abandonSession.run },
        { label: 'Resume', onPress: resumeSession },
      ]}
    />
  );
}

/** What every tab shows of a session that is minimised or was interrupted. */
export function ActiveSessionBar(): ReactNode {
  const { currentSession, resumableSession } = useObservable(useCoachServices().training.state);
  return (
    <>
      <UnconfirmedStopBanner />
      {currentSession && <MinimizedSessionBanner session={currentSession} />}
      {resumableSession && <ResumableSessionBanner session={resumableSession} />}
    </>
  );
}
