import type { Athlete, Rep, Sample, Session } from '@/domain/entities';
import { encodeSamples } from '@/domain/samples';
import { buildAthlete, buildExercise, buildRep, buildSession } from './factories';
import { renderApp } from './renderApp';
import { createSprintTrace } from './traces';
import { applyChange, openTab } from './userActions';

interface HistoryOptions {
  athlete?: Partial<Athlete>;
  session?: Partial<Session>;
}

/** Opens the Sessions tab on one session, "Sprint group", of Amara Okafor and Jonas Lind. */
export async function renderHistory(overrides: HistoryOptions = {}) {
  const app = await renderApp();
  const { athletes, exercises, sessions, reps } = app.repositories;
  const amara = buildAthlete({ bodyMassKg: 64, heightCm: 177, ...overrides.athlete });
  const jonas = buildAthlete({ name: 'Jonas Lind', bodyMassKg: 79 });
  const exercise = buildExercise();
  const session = buildSession({
    name: 'Sprint group',
    athleteIds: [amara.id, jonas.id],
    exerciseIds: [exercise.id],
    ...overrides.session,
  });
  await applyChange(async () => {
    await athletes.createAthlete(amara);
    await athletes.createAthlete(jonas);
    await exercises.createExercise(exercise);
    await sessions.createSession(session);
  });
  await openTab('Sessions');

  let repCount = 0;
  /** Stores a rep of Amara's, a minute after the previous one. */
  async function createRep(fields: Partial<Rep> = {}, samples: Sample[] = createSprintTrace()) {
    const recordedAt = new Date(Date.parse(session.startedAt) + ++repCount * 60_000).toISOString();
    const rep = buildRep({
      sessionId: session.id,
      athleteId: amara.id,
      exerciseId: exercise.id,
      bodyMassKg: 64,
      recordedAt,
      ...fields,
    });
    await applyChange(() => reps.createRep({ ...rep, samples: encodeSamples(samples) }));
    return rep;
  }

  return { app, amara, jonas, session, createRep };
}
