import type { Repositories } from '@/database/createRepositories';
import { listLocalSessions } from '@/services/training/localSessions';

/** Resolves with whether another device is running the session, which makes it read-only here. */
export async function isActiveElsewhere(
  repositories: Repositories,
  sessionId: string,
): Promise<boolean> {
  const session = await repositories.sessions.findSession(sessionId);
  if (session?.status !== 'active') return false;
  return (await listLocalSessions(repositories)).every(({ id }) => id !== sessionId);
}
