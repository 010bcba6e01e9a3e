import type { SessionState } from '@/services/training/sessionState';

export function countValidReps({ reps }: SessionState): number {
  return reps.filter(({ status }) => status === 'valid').length;
}

export function isFocusedLaneRecording({ focusedLane }: SessionState): boolean {
  return focusedLane.status === 'recording';
}
