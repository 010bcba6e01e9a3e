import type { SessionSummary } from '@/database/repositories/SessionRepository';
import { getSessionTitle } from '@/domain/historyText';

/** Names a session by what was done in it, which tells more than its group in one athlete's history. */
export function formatSessionExercises(session: SessionSummary): string {
  const hasExercises = session.kind === 'training' && session.exerciseNames.length > 0;
  return hasExercises ? session.exerciseNames.join(', ') : getSessionTitle(session);
}
