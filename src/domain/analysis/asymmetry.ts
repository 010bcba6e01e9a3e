import { minBy } from 'es-toolkit';
import type { Rep } from '@/domain/entities';

/** Returns `(high − low) / high` of two non-negative values, as a percentage. */
export function calculateAsymmetryPct(leftValue: number, rightValue: number): number {
  const highValue = Math.max(leftValue, rightValue);
  return highValue === 0 ? 0 : (Math.abs(leftValue - rightValue) / highValue) * 100;
}

/** Returns the quickest valid rep of `reps` that differs from `rep` only in its side. */
export function findOppositeSideRep(rep: Rep, reps: readonly Rep[]): Rep | undefined {
  if (rep.bodySide === null) return undefined;
  const oppositeSide = rep.bodySide === 'left' ? 'right' : 'left';
  const candidates = reps.filter(
    (candidate) =>
      candidate.status === 'valid' &&
      candidate.bodySide === oppositeSide &&
      candidate.athleteId === rep.athleteId &&
      candidate.exerciseId === rep.exerciseId &&
      candidate.mode === rep.mode &&
      candidate.loadKg === rep.loadKg,
  );
  return minBy(candidates, (candidate) => candidate.finishTimeS ?? Infinity);
}
