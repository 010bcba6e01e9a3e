import { desc, sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type {
  BodySide,
  Category,
  Direction,
  LoadingMethod,
  MachineType,
  Mode,
  ProfilePoint,
  Rep,
  Session,
} from '@/domain/entities';
import type { MachineLabel } from '@/domain/machines/machine';

// No table has a foreign key, because sync can deliver a record before the one it refers to.

export type Entity =
  'athlete' | 'group' | 'tag' | 'exercise' | 'target' | 'session' | 'rep' | 'profile';

// drizzle's own blob column needs the Buffer global, which Hermes lacks.
const byteArray = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

const syncedColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
};

export const athletes = sqliteTable('athletes', {
  ...syncedColumns,
  name: text('name').notNull(),
  bodyMassKg: real('body_mass_kg'),
  heightCm: real('height_cm'),
  birthYear: integer('birth_year'),
  tagIds: text('tag_ids', { mode: 'json' }).$type<string[]>().notNull(),
  groupIds: text('group_ids', { mode: 'json' }).$type<string[]>().notNull(),
  createdAt: text('created_at').notNull(),
});

export const groups = sqliteTable('groups', { ...syncedColumns, name: text('name').notNull() });

export const tags = sqliteTable('tags', { ...syncedColumns, label: text('label').notNull() });

export const exercises = sqliteTable('exercises', {
  ...syncedColumns,
  name: text('name').notNull(),
  machineType: text('machine_type').$type<MachineType>().notNull(),
  mode: text('mode').$type<Mode>().notNull(),
  category: text('category').$type<Category>().notNull(),
  direction: text('direction').$type<Direction>().notNull(),
  loadingMethod: text('loading_method').$type<LoadingMethod>().notNull(),
  presetValue: real('preset_value').notNull(),
  distanceM: real('distance_m'),
  reps: integer('reps'),
  synchro: integer('synchro', { mode: 'boolean' }).notNull(),
  maxSpeedMs: real('max_speed_ms'),
  eccentricLoadPct: real('eccentric_load_pct'),
  variableGainKgPerMps: real('variable_gain_kg_per_mps'),
  thresholdSpeedMs: real('threshold_speed_ms'),
});

export const targets = sqliteTable(
  'targets',
  {
    ...syncedColumns,
    athleteId: text('athlete_id').notNull(),
    exerciseId: text('exercise_id').notNull(),
    isAssisted: integer('is_assisted', { mode: 'boolean' }).notNull(),
    targetSpeedMs: real('target_speed_ms'),
    targetLoadKg: real('target_load_kg'),
    targetDecrementPct: real('target_decrement_pct'),
  },
  (table) => [index('targets_by_athlete').on(table.athleteId)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    ...syncedColumns,
    name: text('name'),
    kind: text('kind').$type<Session['kind']>().notNull(),
    status: text('status').$type<Session['status']>().notNull(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
    athleteIds: text('athlete_ids', { mode: 'json' }).$type<string[]>().notNull(),
    exerciseIds: text('exercise_ids', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('sessions_by_time').on(table.startedAt, table.id),
    index('sessions_by_status').on(table.status),
  ],
);

export const reps = sqliteTable(
  'reps',
  {
    ...syncedColumns,
    sessionId: text('session_id').notNull(),
    athleteId: text('athlete_id').notNull(),
    exerciseId: text('exercise_id').notNull(),
    exerciseName: text('exercise_name').notNull(),
    exerciseDistanceM: real('exercise_distance_m'),
    category: text('category').$type<Category>().notNull(),
    direction: text('direction').$type<Direction>().notNull(),
    mode: text('mode').$type<Mode>().notNull(),
    machineIds: text('machine_ids', { mode: 'json' }).$type<string[]>().notNull(),
    loadKg: real('load_kg').notNull(),
    bodyMassKg: real('body_mass_kg'),
    bodySide: text('body_side').$type<BodySide>(),
    peakSpeedMs: real('peak_speed_ms').notNull(),
    peakForceN: real('peak_force_n').notNull(),
    peakPowerW: real('peak_power_w').notNull(),
    durationS: real('duration_s').notNull(),
    distanceM: real('distance_m'),
    finishTimeS: real('finish_time_s'),
    status: text('status').$type<Rep['status']>().notNull(),
    recordedAt: text('recorded_at').notNull(),
  },
  (table) => [
    index('reps_by_time').on(table.recordedAt),
    index('reps_by_session').on(table.sessionId, table.recordedAt),
    // With `sessionId`, this index alone lists the sessions of an athlete.
    index('reps_by_athlete').on(table.athleteId, table.recordedAt, table.sessionId),
    index('valid_reps_by_speed')
      .on(table.athleteId, table.exerciseId, desc(table.peakSpeedMs), table.recordedAt)
      .where(sql`status = 'valid'`),
  ],
);

/** Samples are most of the file. In their own table, they never slow a query over `reps`. */
export const repSamples = sqliteTable('rep_samples', {
  /** The id of the rep. */
  id: text('id').primaryKey(),
  /** Null without samples: expo-sqlite can bind an empty array as a null pointer. */
  samples: byteArray('samples'),
});

export const profiles = sqliteTable(
  'profiles',
  {
    ...syncedColumns,
    athleteId: text('athlete_id').notNull(),
    createdAt: text('created_at').notNull(),
    points: text('points', { mode: 'json' }).$type<ProfilePoint[]>().notNull(),
    slope: real('slope').notNull(),
    v0: real('v0').notNull(),
    l0: real('l0'),
    r2: real('r2').notNull(),
  },
  (table) => [index('profiles_by_athlete').on(table.athleteId, table.createdAt, table.id)],
);

/** The ids of deleted records, which no later write may restore. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    entity: text('entity').$type<Entity>().notNull(),
    id: text('id').notNull(),
    deletedAt: text('deleted_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

/** One row per local write, in upload order. A push reads the record's current content. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    entity: text('entity').$type<Entity>().notNull(),
    entityId: text('entity_id').notNull(),
    op: text('op').$type<'upsert' | 'delete'>().notNull(),
    /** Whether the write moved a rep to another athlete. */
    isReassignment: integer('is_reassignment', { mode: 'boolean' }).notNull().default(false),
    attempts: integer('attempts').notNull().default(0),
    rejectionReason: text('rejection_reason'),
  },
  (table) => [index('sync_queue_by_record').on(table.entity, table.entityId)],
);

export const machines = sqliteTable('machines', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  label: text('label').$type<MachineLabel>(),
  type: text('type').$type<MachineType>().notNull(),
  firmware: text('firmware').notNull(),
  lastSeen: text('last_seen').notNull(),
});

export const localState = sqliteTable('local_state', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const ALL_TABLES = [
  ...[athletes, groups, tags, exercises, targets, sessions, reps, repSamples, profiles],
  ...[tombstones, syncQueue, machines, localState],
];

export type TableName = (typeof ALL_TABLES)[number]['_']['name'];
