import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useAction } from '@/components/useAction';
import { CONTROL_FAULT_MESSAGES } from '@/domain/machines/controlStatus';
import { formatCount } from '@/domain/text';
import { ProblemBanner } from './ProblemBanner';
import { useSessionState, useTrainingSession } from './SessionContext';
import { UnconfirmedStopBanner } from './UnconfirmedStopBanner';

/** Everything that needs the coach's attention, most urgent first. The parent sets the gap. */
export function ControlBanners(): ReactNode {
  const session = useTrainingSession();
  const isReconnecting = useSessionState((state) => state.focusedLane.status === 'reconnecting');
  const fault = useSessionState((state) => state.focusedLane.fault);
  const unsavedRepCount = useSessionState((state) => state.unsavedRepCount);
  const saveReps = useAction('Still couldn’t save', () => session.saveReps());
  const faultMessage = fault && CONTROL_FAULT_MESSAGES[fault];
  return (
    <>
      <UnconfirmedStopBanner />
      {isReconnecting && (
        <Banner
          icon="bluetooth"
          title="Reconnecting…"
          message={faultMessage ?? 'Check that the machine is on and within range.'}
        />
      )}
      {!isReconnecting && faultMessage !== null && <Banner title={faultMessage} />}
      {unsavedRepCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unsavedRepCount, 'rep')} not saved yet`}
          message="Keep Towline open and free some storage on this device."
          actions={[{ label: 'Save again', onPress: saveReps.run }]}
        />
      )}
      <ProblemBanner />
    </>
  );
}
