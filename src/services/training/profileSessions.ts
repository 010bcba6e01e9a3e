import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';
import type { Repositories } from '@/database/createRepositories';
import type { LocalKey } from '@/database/localValues';
import type { ProfileDraft, RunChoices } from '@/domain/profiles/profileDraft';
import type { TrainingService } from './TrainingService';
import type { TrainingSession } from './TrainingSession';

const runChoicesSchema = z.record(z.string(), z.boolean());

export function createRunChoicesKey(session: TrainingSession): LocalKey<RunChoices> {
  return { name: `runChoices:${session.state.getValue().session.id}`, schema: runChoicesSchema };
}

/** Stores the profiles of `drafts` in one transaction, then ends `session`. */
export async function completeProfileSession(
  { repositories, training }: { repositories: Repositories; training: TrainingService },
  session: TrainingSession,
  drafts: ProfileDraft[],
): Promise<void> {
  const sessionId = session.state.getValue().session.id;
  // Derived ids make a retry after a later failure replace the profiles instead of doubling them.
  const profiles = drafts.flatMap(({ athlete, points, fit }) =>
    fit
      ? { id: createNameBasedId(athlete.id, sessionId), athleteId: athlete.id, points, ...fit }
      : [],
  );
  await session.saveReps();
  await repositories.profiles.createProfiles(profiles);
  await repositories.localState.setValue(createRunChoicesKey(session), null);
  await training.endSession(session);
}
