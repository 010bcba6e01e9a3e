import { randomUUID } from 'node:crypto';
import type {
  Athlete,
  Exercise,
  Group,
  Profile,
  Rep,
  RepWithSamples,
  Session,
  SyncedRecord,
  Tag,
  Target,
} from '@/domain/entities';

const TIMESTAMP = '2027-01-05T10:00:00.000Z';

function buildSyncedRecord(): SyncedRecord {
  return { id: randomUUID(), updatedAt: TIMESTAMP };
}

export function buildAthlete(overrides: Partial<Athlete> = {}): Athlete {
  return {
    ...buildSyncedRecord(),
    name: 'Amara Okafor',
    bodyMassKg: 80,
    heightCm: null,
    birthYear: null,
    tagIds: [],
    groupIds: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  return { ...buildSyncedRecord(), name: 'Sprint group', ...overrides };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return { ...buildSyncedRecord(), label: 'U18', ...overrides };
}

/** A resisted 30 m sprint at 10% of body weight. */
export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    ...buildSyncedRecord(),
    name: 'Resisted 30 m',
    machineType: 'sprint',
    mode: 'resisted',
    category: 'sprint',
    direction: 'away',
    loadingMethod: 'percentBW',
    presetValue: 10,
    distanceM: 30,
    reps: null,
    synchro: false,
    maxSpeedMs: null,
    eccentricLoadPct: null,
    variableGainKgPerMps: null,
    thresholdSpeedMs: null,
    ...overrides,
  };
}

export function buildTarget(overrides: Partial<Target> = {}): Target {
  return {
    ...buildSyncedRecord(),
    athleteId: randomUUID(),
    exerciseId: randomUUID(),
    isAssisted: false,
    targetSpeedMs: null,
    targetLoadKg: null,
    targetDecrementPct: null,
    ...overrides,
  };
}

/** A completed training session. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    ...buildSyncedRecord(),
    name: null,
    kind: 'training',
    status: 'completed',
    startedAt: TIMESTAMP,
    endedAt: '2027-01-05T10:40:00.000Z',
    athleteIds: [],
    exerciseIds: [],
    ...overrides,
  };
}

export function buildRep(overrides: Partial<Rep> = {}): Rep {
  return {
    ...buildSyncedRecord(),
    sessionId: randomUUID(),
    athleteId: randomUUID(),
    exerciseId: randomUUID(),
    exerciseName: 'Resisted 30 m',
    exerciseDistanceM: 30,
    category: 'sprint',
    direction: 'away',
    mode: 'resisted',
    machineIds: ['sprint-1'],
    loadKg: 8,
    bodyMassKg: 80,
    bodySide: null,
    peakSpeedMs: 7.5,
    peakForceN: 114,
    peakPowerW: 579,
    durationS: 5,
    distanceM: 31,
    finishTimeS: 4.86,
    status: 'valid',
    recordedAt: TIMESTAMP,
    ...overrides,
  };
}

/** The default `samples` encode 10 readings, 3 ms apart, of 5 m/s, 80 N and 400 W. */
export function buildRepWithSamples(overrides: Partial<RepWithSamples> = {}): RepWithSamples {
  const words = Array.from({ length: 10 }, () => [30, 5000, 800, 400]).flat();
  return { ...buildRep(), samples: new Uint8Array(Uint16Array.from(words).buffer), ...overrides };
}

/** Runs of 9, 8 and 7 m/s at 0, 10 and 20 kg. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildSyncedRecord(),
    athleteId: randomUUID(),
    createdAt: TIMESTAMP,
    points: [0, 10, 20].map((loadKg) => ({
      loadKg,
      peakSpeedMs: 9 - loadKg / 10,
      repId: randomUUID(),
    })),
    slope: 0.1,
    v0: 9,
    l0: 90,
    r2: 1,
    ...overrides,
  };
}
