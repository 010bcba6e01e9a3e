import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { formatCount, joinDetails } from '@/domain/text';

/** Returns "Resisted 30 m, 5-0-5 · 4 reps" or "Profile test · 4 reps". */
export function formatSessionContents({ kind, exerciseNames, repCount }: SessionSummary): string {
  const exercises = kind === 'profile' ? 'Profile test' : exerciseNames.join(', ');
  return joinDetails([exercises, formatCount(repCount, 'rep')]);
}
