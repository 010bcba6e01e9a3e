import { randomUUID } from 'node:crypto';
import type { Athlete, Exercise } from '@/domain/entities';
import { GattMachineConnector } from '@/services/machines/gatt/GattMachineConnector';
import { MachineRegistry } from '@/services/machines/MachineRegistry';
import { TrainingService } from '@/services/training/TrainingService';
import type { TrainingSession } from '@/services/training/TrainingSession';
import type { RunOptions } from '@dev/simulator/model/simulateRun';
import { SimulatedBleTransport, type SimulatorOptions } from '@dev/simulator/SimulatedBleTransport';
import type { SimulatedMachine } from '@dev/simulator/SimulatedMachine';
import { openTestDatabase } from './database';
import { buildAthlete, buildExercise } from './factories';
import { FakeDevice } from './FakeDevice';
import { ManualClock } from './ManualClock';

export const AMARA = buildAthlete({ name: 'Amara Okafor', bodyMassKg: 80 });
export const JONAS = buildAthlete({ name: 'Jonas Lind', bodyMassKg: 70 });
export const MEI = buildAthlete({ name: 'Mei Tanaka', bodyMassKg: 60 });
export const LUCA = buildAthlete({ name: 'Luca Moretti', bodyMassKg: 90 });

/** A resisted sprint at 10% of body weight. */
export const SPRINT = buildExercise();
export const SYNCHRO_SPRINT = buildExercise({ name: 'Synchro 30 m', synchro: true });
export const ASSISTED_SPRINT = buildExercise({
  name: 'Assisted 30 m',
  mode: 'assisted',
  direction: 'toward',
  loadingMethod: 'fixedKg',
  presetValue: 4,
  maxSpeedMs: 10,
});
export const ISOKINETIC_SQUAT = buildExercise({
  name: 'Isokinetic squat',
  machineType: 'strength',
  category: 'strength',
  mode: 'isokinetic',
  loadingMethod: 'fixedKg',
  presetValue: 30,
  maxSpeedMs: 0.5,
  distanceM: null,
  reps: 3,
});

type TestSimulatorOptions = Omit<SimulatorOptions, 'clock'>;

/** Everything that outlives the app's process. An athlete starts only on `startRun`. */
export async function createEnvironment(options: TestSimulatorOptions = {}) {
  const clock = new ManualClock();
  const simulator = new SimulatedBleTransport({ clock, isAutoStartEnabled: false, ...options });
  const machineA = simulator.getMachine('lane-1');
  const machineB = simulator.getMachine('lane-2');
  return { clock, simulator, machineA, machineB, ...(await openTestDatabase(clock)) };
}

type Environment = Awaited<ReturnType<typeof createEnvironment>>;

/** Starts the production services. A second call on one `environment` is a restart after a crash. */
export async function startServices(environment: Environment) {
  const { clock, simulator, database, repositories } = environment;
  const device = new FakeDevice();
  const connector = new GattMachineConnector({ transport: simulator, clock });
  const machines = new MachineRegistry({ connector, repositories, clock });
  const training = new TrainingService({
    database,
    repositories,
    machines,
    clock,
    device,
    createId: randomUUID,
  });
  await machines.loadMachines();
  await training.loadSessions();
  return { ...environment, device, connector, machines, training };
}

export async function connectMachines(machineIds: string[], options?: TestSimulatorOptions) {
  const services = await startServices(await createEnvironment(options));
  await services.machines.startScan();
  await services.clock.advanceTime(10_000);
  const connections = Promise.all(machineIds.map((id) => services.machines.connectMachine(id)));
  await services.clock.advanceTime(1000);
  await connections;
  return services;
}

/** Opens the control screen of `session`, and returns the actions that tests repeat. */
export function controlSession(
  services: Awaited<ReturnType<typeof startServices>>,
  session: TrainingSession,
) {
  const { clock, simulator, repositories, training } = services;
  const getState = session.state.getValue;
  const getLane = () => getState().focusedLane;

  async function pressArm(laneId = getLane().id) {
    session.armLane(laneId);
    await clock.advanceTime(0);
  }

  /** Starts the athlete of every armed machine, and lets them run for 1 s. */
  async function startRuns(options?: RunOptions) {
    for (const machine of simulator.machines) machine.startRun(options);
    await clock.advanceTime(1000);
  }

  async function finishRuns() {
    while (simulator.machines.some((machine) => getActivity(machine) === 'recording')) {
      await clock.advanceTime(1000);
    }
  }

  async function startRep(options?: RunOptions) {
    await pressArm();
    await startRuns(options);
  }

  async function recordRep(options?: RunOptions) {
    await startRep(options);
    await finishRuns();
  }

  return {
    ...services,
    ...{ session, getState, getLane, pressArm, startRuns, finishRuns, startRep, recordRep },
    controls: session.controls,
    closeScreen: training.openControlScreen(session),
    listStoredReps: () => repositories.reps.listSessionReps(getState().session.id),
  };
}

interface SessionOptions extends TestSimulatorOptions {
  athletes?: Athlete[];
  exercises?: Exercise[];
  machineIds?: string[];
}

export async function startTestSession({
  athletes = [AMARA, JONAS],
  exercises = [SPRINT],
  machineIds = ['lane-1'],
  ...options
}: SessionOptions = {}) {
  const services = await connectMachines(machineIds, options);
  for (const athlete of athletes) await services.repositories.athletes.createAthlete(athlete);
  await services.repositories.exercises.createExercises(exercises);
  const session = await services.training.startSession({
    name: null,
    athleteIds: athletes.map(({ id }) => id),
    exerciseIds: exercises.map(({ id }) => id),
    machineIds,
  });
  return controlSession(services, session);
}

export type TestSession = Awaited<ReturnType<typeof startTestSession>>;

export function getActivity(machine: SimulatedMachine) {
  return machine.state.getValue().activity;
}

export function getSettings(machine: SimulatedMachine) {
  return machine.state.getValue().settings;
}

export function listCommands(machine: SimulatedMachine) {
  return machine.commandLog.map(({ name }) => name);
}
