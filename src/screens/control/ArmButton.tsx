import { type ReactNode, useEffect, useState } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { useAppServices } from '@/contexts/AppServicesContext';
import { getFirstName } from '@/domain/text';
import type { LaneState } from '@/services/training/sessionState';
import { CONTROL_STATUS_BADGES } from './laneText';
import { useTrainingSession } from './SessionContext';

/** Keeps a tap that was aimed at "Armed" from arming again when the lane has just disarmed. */
export const REARM_DELAY_MILLIS = 600;

interface ArmButtonProps extends Pick<ButtonProps, 'style' | 'isLarge'> {
  lane: LaneState;
}

/** Arms `lane`, and disarms it while it is armed. */
export function ArmButton({ lane, ...buttonProps }: ArmButtonProps): ReactNode {
  const { clock, device } = useAppServices();
  const session = useTrainingSession();
  const [isRearmDelayed, setIsRearmDelayed] = useState(false);
  const { status, athlete } = lane;
  const isArmed = status === 'armed' || status === 'recording';
  if (isArmed && !isRearmDelayed) setIsRearmDelayed(true);

  useEffect(() => {
    if (isArmed || !isRearmDelayed) return undefined;
    return clock.setTimeout(() => setIsRearmDelayed(false), REARM_DELAY_MILLIS);
  }, [clock, isArmed, isRearmDelayed]);

  function armLane(): void {
    session.armLane(lane.id);
    device.playHaptic('impact');
  }

  function disarmLane(): void {
    session.disarmLane(lane.id);
    device.playHaptic('warning');
  }

  // The keys differ so that a press which began on "Armed" cannot end on Arm when the rep finishes.
  if (isArmed) {
    return (
      <Button
        key="disarm"
        label="Armed"
        accessibilityHint="Disarms this machine"
        icon="flash"
        variant={status === 'armed' ? 'secondary' : 'neutral'}
        onPress={disarmLane}
        {...buttonProps}
      />
    );
  }
  const isBusy = status === 'arming' || status === 'stopping';
  const armLabel = athlete ? `Arm for ${getFirstName(athlete.name)}` : 'Arm';
  const label = isBusy ? CONTROL_STATUS_BADGES[status].label : armLabel;
  return (
    <Button
      key="arm"
      label={buttonProps.isLarge ? label : 'Arm'}
      aria-label={label}
      icon="flash"
      isBusy={isBusy}
      disabled={!lane.canArm || isRearmDelayed}
      onPress={armLane}
      {...buttonProps}
    />
  );
}
