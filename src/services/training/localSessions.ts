import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Repositories } from '@/database/createRepositories';
import type { LocalKey } from '@/database/localValues';
import type { Session, Timestamp } from '@/domain/entities';

const LOCAL_SESSION_IDS: LocalKey<string[]> = {
  name: 'localSessionIds',
  schema: z.array(z.string()),
};

/** Returns the active sessions that this tablet started. Those of other tablets are read-only. */
export async function listLocalSessions(repositories: Repositories): Promise<Session[]> {
  const ids = (await repositories.localState.getValue(LOCAL_SESSION_IDS)) ?? [];
  const sessions = await Promise.all(ids.map((id) => repositories.sessions.findSession(id)));
  return compact(sessions).filter(({ status }) => status === 'active');
}

export async function createLocalSession(
  repositories: Repositories,
  session: Session,
): Promise<void> {
  // The id is written first: a crash between the writes must not leave a session without an owner.
  const activeIds = (await listLocalSessions(repositories)).map(({ id }) => id);
  await repositories.localState.setValue(LOCAL_SESSION_IDS, [...activeIds, session.id]);
  await repositories.sessions.createSession(session);
}

/** Does nothing if the session is not stored, as for a profile without runs, or is not active. */
export async function completeLocalSession(
  { sessions }: Repositories,
  id: string,
  endedAt: Timestamp,
): Promise<void> {
  const session = await sessions.findSession(id);
  if (session?.status === 'active')
    await sessions.updateSession(id, { status: 'completed', endedAt });
}

/** The session ends at its last rep, because it may be abandoned days after the app closed. */
export async function abandonLocalSession(
  { sessions, reps }: Repositories,
  session: Session,
): Promise<void> {
  const endedAt = (await reps.listSessionReps(session.id)).at(-1)?.recordedAt ?? session.startedAt;
  await sessions.updateSession(session.id, { status: 'abandoned', endedAt });
}
