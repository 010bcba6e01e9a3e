import type { Target } from '@/domain/entities';
import { DEFAULT_EXERCISE, STARTER_EXERCISES } from '@/domain/exercises/exercisePresets';
import type { ExerciseFields } from '@/domain/exercises/exerciseRules';
import type { GroupName } from './demoRoster';

export const SEASON_LENGTH_DAYS = 160;

export const DEMO_EXERCISES: ExerciseFields[] = [
  ...STARTER_EXERCISES,
  { ...DEFAULT_EXERCISE, name: 'Synchro drive 20 m', distanceM: 20, synchro: true },
];

type TargetValues = Partial<Pick<Target, 'targetSpeedMs' | 'targetLoadKg' | 'targetDecrementPct'>>;

export const DEMO_TARGETS: [athleteName: string, exerciseName: string, values: TargetValues][] = [
  ['Amara Okafor', 'Resisted 30 m', { targetSpeedMs: 7.7, targetLoadKg: 6.5 }],
  ['Amara Okafor', 'Heavy 15 m', { targetDecrementPct: 45 }],
  ['Jonas Lind', 'Resisted 30 m', { targetSpeedMs: 8.1 }],
  ['Mei Tanaka', 'Heavy 15 m', { targetDecrementPct: 40 }],
  ['Theo Baptiste', 'Heavy 15 m', { targetLoadKg: 35 }],
  ['Oliver Whitfield', 'Resisted 30 m', { targetLoadKg: 4 }],
  ['Viktor Petrov', 'Squat', { targetLoadKg: 70 }],
];

export interface SessionPlan {
  ageDays: number;
  groupName: GroupName;
  /** The exercise of each round, in which every athlete does one rep; null for a profile test. */
  roundNames: string[] | null;
}

function planSessions(
  groupName: GroupName,
  roundNames: string[] | null,
  agesDays: number[],
): SessionPlan[] {
  return agesDays.map((ageDays) => ({ ageDays, groupName, roundNames }));
}

const RESISTED = 'Resisted 30 m';

export const SESSION_PLANS: SessionPlan[] = [
  ...planSessions('Sprint group', null, [156, 125, 95, 64, 34, 3]),
  ...planSessions('Sprint group', [RESISTED, RESISTED, RESISTED, RESISTED], [0]),
  ...planSessions('Sprint group', [RESISTED, RESISTED, 'Heavy 15 m'], [147, 119, 91, 70, 49, 28]),
  ...planSessions('Sprint group', [RESISTED, 'Free sprint 40 m', 'Assisted 30 m'], [133, 105, 56]),
  ...planSessions('Sprint group', ['Heavy start 20 m', 'Synchro drive 20 m'], [77, 14]),
  ...planSessions('Sprint group', ['Free sprint 40 m', '5-0-5', '5-0-5', 'Squat'], [42, 7]),
  ...planSessions('Football squad', null, [100, 39, 9]),
  ...planSessions('Football squad', ['5-0-5', '5-0-5', 'Free sprint 40 m'], [86, 30, 2]),
  ...planSessions('Jumps and throws', null, [46, 16]),
  ...planSessions('Jumps and throws', ['Squat', 'Isokinetic row'], [60, 22, 1]),
];
