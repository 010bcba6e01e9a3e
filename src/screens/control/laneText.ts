import type { BadgeContent } from '@/components/Badge';
import type { ControlStatus } from '@/domain/machines/controlStatus';
import { formatMachineName } from '@/domain/machines/machine';
import { formatRepConditions } from '@/domain/results/historyText';
import type { Units } from '@/domain/units';
import type { LaneState } from '@/services/training/sessionState';

export const CONTROL_STATUS_BADGES: Record<ControlStatus, BadgeContent> = {
  disconnected: { label: 'Not connected', tone: 'warning', icon: 'bluetooth' },
  connecting: { label: 'Connecting…', tone: 'neutral', icon: 'bluetooth' },
  idle: { label: 'Not armed', tone: 'neutral' },
  arming: { label: 'Arming…', tone: 'primary', icon: 'flash-outline' },
  armed: { label: 'Armed', tone: 'primary', icon: 'flash' },
  recording: { label: 'Recording', tone: 'success', icon: 'radio-button-on' },
  stopping: { label: 'Stopping…', tone: 'danger', icon: 'stop' },
  reconnecting: { label: 'No connection', tone: 'warning', icon: 'bluetooth' },
};

/** Returns "A · Lane 1", "Synchro A + B" or "No machine". */
export function formatLaneName({ machines }: Pick<LaneState, 'machines'>): string {
  if (machines.length > 1) return `Synchro ${machines.map(({ label }) => label).join(' + ')}`;
  return machines[0] ? formatMachineName(machines[0]) : 'No machine';
}

/** Returns the mode, load and side of the lane's next or current rep; null without a load. */
export function formatLaneConditions(lane: LaneState, units: Units): string | null {
  const { mode, loadKg, bodySide, machines } = lane;
  if (loadKg === null) return null;
  return formatRepConditions(
    { mode, loadKg, bodySide, machineIds: machines.map(({ id }) => id) },
    units,
  );
}
