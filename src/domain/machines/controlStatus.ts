export type ControlStatus =
  | 'disconnected'
  | 'connecting'
  | 'idle'
  | 'arming'
  | 'armed'
  | 'recording'
  | 'stopping'
  | 'reconnecting';

export type ControlFault =
  'armRefused' | 'armUnanswered' | 'armExpired' | 'disarmedByMachine' | 'linkLost';

export const CONTROL_FAULT_MESSAGES: Record<ControlFault, string> = {
  armRefused: 'The machine refused to arm. Check it, then arm again.',
  armUnanswered: 'The machine did not answer in time. Arm again when ready.',
  armExpired: 'Disarmed after 2 minutes without a start.',
  disarmedByMachine: 'The machine was stopped before the rep started.',
  linkLost: 'The connection dropped, so that rep did not count.',
};

/** Whether a press of Arm is in effect, which fixes the athlete, exercise, mode and load. */
export function isRepInProgress(status: ControlStatus): boolean {
  return status === 'arming' || status === 'armed' || status === 'recording';
}
