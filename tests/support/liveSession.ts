import type { Athlete, Exercise } from '@/domain/entities';
import { REARM_DELAY_MILLIS } from '@/screens/control/ArmButton';
import { buildAthlete, buildExercise } from './factories';
import { renderApp, type TestApp } from './renderApp';
import { advanceTime, applyChange, pressButton, pressControl } from './userActions';

const RUN_POLL_MILLIS = 1000;

export const AMARA = { name: 'Amara Okafor', bodyMassKg: 80 };
export const JONAS = { name: 'Jonas Lind', bodyMassKg: 70 };
export const MEI = { name: 'Mei Tanaka', bodyMassKg: 55 };

export interface ClubOptions {
  athletes?: Partial<Athlete>[];
  /** Overrides of a resisted 30 m sprint at 10% of body weight. */
  exercises?: Partial<Exercise>[];
  machineIds?: string[];
}

/** Stores athletes and exercises and connects machines. No run starts before `startRun`. */
export function prepareClub(
  app: TestApp,
  { athletes = [AMARA], exercises = [{}], machineIds = ['lane-1'] }: ClubOptions = {},
) {
  app.simulator.setConditions({ isAutoStartEnabled: false });
  const club = {
    athletes: athletes.map((overrides) => buildAthlete(overrides)),
    exercises: exercises.map((overrides) => buildExercise(overrides)),
  };
  return applyChange(async () => {
    const { repositories, machines } = app.coachServices;
    for (const athlete of club.athletes) await repositories.athletes.createAthlete(athlete);
    for (const exercise of club.exercises) await repositories.exercises.createExercise(exercise);
    await machines.startScan();
    await jest.advanceTimersByTimeAsync(0);
    for (const machineId of machineIds) await machines.connectMachine(machineId);
    machines.stopScan();
    return club;
  });
}

/** From the Athletes tab, presses Start with every athlete and every one of `exercises`. */
export async function startSession({ exercises }: { exercises: Exercise[] }) {
  await pressButton('Start session');
  // A single exercise is selected by default.
  for (const { name } of exercises.length > 1 ? exercises : []) {
    await pressControl('checkbox', new RegExp(`^${name}`));
  }
  await pressButton('Start');
}

/** Launches the app, prepares a club and presses Start. `machine` is the simulated Lane 1. */
export async function renderLiveSession(options?: ClubOptions) {
  const app = await renderApp();
  const club = await prepareClub(app, options);
  await startSession(club);
  return { app, machine: app.simulator.getMachine('lane-1'), ...club };
}

/** Runs the athlete on an armed machine until the rep ends and Arm is enabled again. */
export async function completeRun(app: TestApp, { machineId = 'lane-1', ...run }: RunOptions = {}) {
  const machine = app.simulator.getMachine(machineId);
  await applyChange(() => machine.startRun(run));
  while (machine.state.getValue().activity === 'recording') await advanceTime(RUN_POLL_MILLIS);
  await advanceTime(REARM_DELAY_MILLIS);
}

interface RunOptions {
  machineId?: string;
  peakSpeedMs?: number;
}

/** Presses Arm for `firstName` and completes the run. */
export async function recordRep(app: TestApp, firstName: string, options?: RunOptions) {
  await pressButton(`Arm for ${firstName}`);
  await completeRun(app, options);
}

/** Returns the stored reps of the running session. */
export function listStoredReps(app: TestApp) {
  const { session } = app.coachServices.training.state.getValue().currentSession!.state.getValue();
  return app.repositories.reps.listSessionReps(session.id);
}
