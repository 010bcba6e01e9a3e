import { set, subDays } from 'date-fns';
import { uniq } from 'es-toolkit';
import { toTimestamp } from '@/domain/dates';
import type { Exercise, Profile, RepWithSamples, Session } from '@/domain/entities';
import { fitProfile } from '@/domain/profile';
import { PROFILE_EXERCISE } from '@/domain/profiles/profileExercise';
import { planRep } from '@/domain/training/repPlan';
import { buildRecordedRep } from '@/services/training/buildRecordedRep';
import { MACHINE_CATALOG, MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import type { AthleteModel } from '@dev/simulator/model/physics';
import { simulateRun } from '@dev/simulator/model/simulateRun';
import { createDemoId, type DemoClub, type DemoMember } from './createDemoClub';
import { SEASON_LENGTH_DAYS, type SessionPlan } from './demoProgram';
import { NEWCOMER_NAME } from './demoRoster';

const REP_INTERVAL_MILLIS = 50_000;
const START_TIME = { hours: 16, minutes: 30, seconds: 0, milliseconds: 0 };
/** The load of each profile run, as a fraction of the athlete's zero-speed load. */
const PROFILE_LOAD_FRACTIONS = [0.035, 0.145, 0.27, 0.4];
const SEASON_GAIN = { v0: 0.07, l0: 0.16 };
/** Keeping every third sample cuts the preview's first download to a third. */
const SAMPLE_STEP = 3;

export interface DemoSession {
  session: Session;
  reps: RepWithSamples[];
  profiles: Profile[];
}

interface SeasonContext {
  club: DemoClub;
  now: number;
  /** The profiles saved before this session, oldest first. */
  earlierProfiles: Profile[];
}

interface RepSlot extends DemoMember {
  exercise: Exercise;
  roundIndex: number;
}

function listRoundExercises({ roundNames }: SessionPlan, { exercises }: DemoClub): Exercise[] {
  if (!roundNames) return PROFILE_LOAD_FRACTIONS.map(() => PROFILE_EXERCISE);
  return roundNames.map((roundName) => {
    const exercise = exercises.find(({ name }) => name === roundName);
    if (!exercise) throw new Error(`roundNames contains the unknown exercise "${roundName}"`);
    return exercise;
  });
}

function calculateEarlierAbility({ v0, l0 }: AthleteModel, ageDays: number): AthleteModel {
  const remainingFraction = ageDays / SEASON_LENGTH_DAYS;
  return {
    v0: v0 * (1 - SEASON_GAIN.v0 * remainingFraction),
    l0: l0 * (1 - SEASON_GAIN.l0 * remainingFraction),
  };
}

function fitSessionProfiles(session: Session, reps: RepWithSamples[]): Profile[] {
  const { updatedAt } = session;
  return session.athleteIds.flatMap((athleteId) => {
    const points = reps
      .filter((rep) => rep.athleteId === athleteId)
      .map(({ id, loadKg, peakSpeedMs }) => ({ repId: id, loadKg, peakSpeedMs }));
    const fit = fitProfile(points);
    const id = createDemoId(`profile ${session.id} ${athleteId}`);
    return fit ? { ...fit, id, athleteId, points, createdAt: updatedAt, updatedAt } : [];
  });
}

/** Runs `plan` through the app's own load rules and metrics, with the simulator as the athletes. */
export function createDemoSession(plan: SessionPlan, context: SeasonContext): DemoSession {
  const { club, now, earlierProfiles } = context;
  const members = club.members.filter(
    ({ entry }) => entry.groupName === plan.groupName && entry.name !== NEWCOMER_NAME,
  );
  const exercises = listRoundExercises(plan, club);
  const slots = exercises.flatMap((exercise, roundIndex) =>
    members.map((member) => ({ ...member, exercise, roundIndex })),
  );
  const durationMillis = (slots.length + 1) * REP_INTERVAL_MILLIS;
  const scheduledTime = set(subDays(now, plan.ageDays), START_TIME).getTime();
  const startTime = Math.min(scheduledTime, now - durationMillis);
  const endedAt = toTimestamp(startTime + durationMillis);
  const session: Session = {
    id: createDemoId(`session ${plan.groupName} ${plan.ageDays}`),
    name: plan.groupName,
    kind: plan.roundNames ? 'training' : 'profile',
    status: 'completed',
    startedAt: toTimestamp(startTime),
    endedAt,
    updatedAt: endedAt,
    athleteIds: members.map(({ athlete }) => athlete.id),
    exerciseIds: uniq(exercises.map(({ id }) => id)),
  };

  function recordRep(
    { athlete, entry, exercise, roundIndex }: RepSlot,
    index: number,
  ): RepWithSamples {
    const limits = MACHINE_LIMITS[exercise.machineType];
    const loadFraction =
      session.kind === 'profile' ? PROFILE_LOAD_FRACTIONS[roundIndex] : undefined;
    const { settings, problem } = planRep({
      athlete,
      exercise,
      limits,
      mode: exercise.mode,
      target: null,
      profile: earlierProfiles.findLast(({ athleteId }) => athleteId === athlete.id) ?? null,
      suggestedLoadKg: loadFraction && loadFraction * entry.model.l0,
      manualSpeedLimitMs: exercise.mode === 'assisted' ? entry.model.v0 : undefined,
      confirmedSpeedLimitMs: entry.model.v0,
    });
    if (!settings) {
      throw new Error(`"${exercise.name}" for ${athlete.name}: ${JSON.stringify(problem)}`);
    }
    const machineCount = exercise.synchro ? 2 : 1;
    const conditions = {
      limits,
      settings: { ...settings, loadKg: settings.loadKg * machineCount },
      athlete: calculateEarlierAbility(entry.model, plan.ageDays),
    };
    const seed = plan.ageDays * 1000 + index;
    const samples = simulateRun(conditions, seed).filter(
      (_, sampleIndex) => sampleIndex % SAMPLE_STEP === 0,
    );
    const machines = MACHINE_CATALOG.filter(({ type }) => type === exercise.machineType);
    const turningSide = roundIndex % 2 === 0 ? 'left' : 'right';
    return buildRecordedRep(
      { settings, samples, isInterrupted: false },
      {
        id: createDemoId(`rep ${session.id} ${index}`),
        sessionId: session.id,
        athlete,
        exercise,
        machineIds: machines.slice(0, machineCount).map(({ id }) => id),
        bodySide: exercise.category === 'changeOfDirection' ? turningSide : null,
        recordedAt: toTimestamp(startTime + (index + 1) * REP_INTERVAL_MILLIS),
      },
    );
  }

  const reps = slots.map(recordRep);
  return {
    session,
    reps,
    profiles: session.kind === 'profile' ? fitSessionProfiles(session, reps) : [],
  };
}
