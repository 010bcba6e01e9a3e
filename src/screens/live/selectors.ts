import { listValidReps } from '@/domain/results/sessionResults';
import type { SessionState } from '@/services/training/sessionState';

export function countValidReps({ reps }: SessionState): number {
  return listValidReps(reps).length;
}

export function isFocusedLaneRecording({ focusedLane }: SessionState): boolean {
  return focusedLane.status === 'recording';
}
