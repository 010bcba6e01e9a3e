import { addHours, addSeconds } from 'date-fns';
import { chunk, range } from 'es-toolkit';
import type { Database } from '@/database/Database';
import { mergeRecords } from '@/database/records/mergeRecords';
import type { EntityRecords } from '@/database/records/recordRows';
import type { Entity } from '@/database/schema';
import type { Exercise, Profile, Rep, RepWithSamples, Session } from '@/domain/entities';
import { getIds } from './database';
import {
  buildAthlete,
  buildExercise,
  buildGroup,
  buildProfile,
  buildRepWithSamples,
  buildSession,
  buildTag,
  buildTarget,
} from './factories';

/** The club's latest session and its last rep, which the screens under test open. */
export interface Club {
  session: Session;
  rep: Rep;
}

const SQUAD_COUNT = 20;
const SQUAD_SIZE = 25;
const RUNS_PER_ATHLETE = 4;
const EXERCISE_COUNT = 5;
const SECONDS_PER_REP = 25;

/** Spreads speeds over 5 to 9 m/s in a fixed order that is unrelated to `repIndex`. */
function getPeakSpeed(repIndex: number): number {
  return 5 + ((repIndex * 7919) % 401) / 100;
}

function buildSessionReps(
  session: Session,
  exercise: Exercise,
  firstRepIndex: number,
): RepWithSamples[] {
  const athleteIds = session.athleteIds.flatMap((id) => range(RUNS_PER_ATHLETE).map(() => id));
  return athleteIds.map((athleteId, index) =>
    buildRepWithSamples({
      sessionId: session.id,
      athleteId,
      exerciseId: exercise.id,
      exerciseName: exercise.name,
      loadKg: 5 * (index % RUNS_PER_ATHLETE),
      peakSpeedMs: getPeakSpeed(firstRepIndex + index),
      recordedAt: addSeconds(session.startedAt, index * SECONDS_PER_REP).toISOString(),
    }),
  );
}

function buildSessionProfiles({ athleteIds, startedAt }: Session, reps: Rep[]): Profile[] {
  const points = reps.map(({ id, loadKg, peakSpeedMs }) => ({ repId: id, loadKg, peakSpeedMs }));
  const pointLists = chunk(points, RUNS_PER_ATHLETE);
  return athleteIds.map((athleteId, index) =>
    buildProfile({ athleteId, createdAt: startedAt, points: pointLists[index] }),
  );
}

/**
 * Stores 500 athletes in 20 squads. In each cycle, every squad has one session of 100 reps in each
 * of 5 exercises, and gets new profiles: 10,000 reps and 500 profiles per cycle.
 */
export async function seedClub(database: Database, cycleCount: number): Promise<Club> {
  function storeRecords<E extends Entity>(entity: E, records: EntityRecords[E][]): Promise<void> {
    return database.runTransaction((transaction) => mergeRecords(transaction, entity, records));
  }

  const tags = ['U18', 'Relay'].map((label) => buildTag({ label }));
  const groups = range(SQUAD_COUNT).map((index) => buildGroup({ name: `Squad ${index}` }));
  const exercises = range(EXERCISE_COUNT).map((index) =>
    buildExercise({ name: `Resisted ${index + 1}0 m` }),
  );
  const squads = groups.map(({ id, name }) =>
    range(SQUAD_SIZE).map((index) =>
      buildAthlete({ name: `Inês ${index} of ${name}`, groupIds: [id], tagIds: getIds(tags) }),
    ),
  );
  await storeRecords('tag', tags);
  await storeRecords('group', groups);
  await storeRecords('exercise', exercises);
  await storeRecords('athlete', squads.flat());
  for (const { id: exerciseId } of exercises) {
    await storeRecords(
      'target',
      squads.flat().map(({ id }) => buildTarget({ athleteId: id, exerciseId, targetSpeedMs: 7 })),
    );
  }

  const schedule = range(cycleCount).flatMap(() =>
    exercises.flatMap((exercise) => squads.map((squad) => ({ exercise, squad }))),
  );
  let session: Session | undefined;
  let reps: RepWithSamples[] = [];
  for (const [index, { exercise, squad }] of schedule.entries()) {
    const startedAt = addHours('2026-01-01T08:00:00.000Z', 8 * index).toISOString();
    session = buildSession({ startedAt, athleteIds: getIds(squad), exerciseIds: [exercise.id] });
    reps = buildSessionReps(session, exercise, index * SQUAD_SIZE * RUNS_PER_ATHLETE);
    await storeRecords('session', [session]);
    await storeRecords('rep', reps);
    if (exercise === exercises[0])
      await storeRecords('profile', buildSessionProfiles(session, reps));
  }
  const rep = reps.at(-1);
  if (!session || !rep) throw new RangeError(`cycleCount must be at least 1, not ${cycleCount}.`);
  return { session, rep };
}
