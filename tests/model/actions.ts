import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { isRepInProgress } from '@/domain/machines/controlStatus';
import type { LaneState } from '@/services/training/sessionState';
import type { SimulatedMachine } from '@dev/simulator/SimulatedMachine';
import { AMARA, getActivity, JONAS, MEI, type TestSession } from '@tests/support/machineControl';
import type { SafetyModel } from './SafetyModel';

export type ModelContext = TestSession & { model: SafetyModel };
type Action = (context: ModelContext) => unknown;

/** A failing sequence prints each action as `name(argument)`. */
function defineAction<T>(
  name: string,
  argument: fc.Arbitrary<T>,
  run: (context: ModelContext, value: T) => unknown,
): fc.Arbitrary<Action> {
  return argument.map((value) =>
    Object.assign((context: ModelContext) => run(context, value), {
      [fc.toStringMethod]: () => `${name}(${fc.stringify(value)})`,
    }),
  );
}

const index = fc.nat(5);

function selectItem<T>(items: T[], itemIndex: number) {
  return items[itemIndex % items.length]!;
}

function selectMachine({ machines, simulator }: ModelContext, machineIndex: number) {
  const labelledMachines = machines.state.getValue().machines.filter(({ label }) => label);
  return simulator.getMachine(selectItem(labelledMachines, machineIndex).id);
}

function canReceiveStop({ state, faults }: SimulatedMachine) {
  const { isSilent, commands } = faults.getValue();
  return state.getValue().isConnected && !isSilent && !commands.stop;
}

/** Runs `stop`, which must disarm the reachable machines of `lanes` before it returns. */
function assertStops({ model, simulator }: ModelContext, lanes: LaneState[], stop: () => void) {
  const reachableMachines = lanes
    .filter(({ status }) => isRepInProgress(status))
    .flatMap(({ machines }) => machines.map(({ id }) => simulator.getMachine(id)))
    .filter(canReceiveStop);
  model.cancelArm(lanes);
  stop();
  assert(
    reachableMachines.every((machine) => getActivity(machine) === 'idle'),
    'a reachable machine is still armed',
  );
}

const pressArm = defineAction('pressArm', index, ({ getState, session, model }, laneIndex) => {
  const lane = selectItem(getState().lanes, laneIndex);
  if (lane.canArm) model.allowArm(lane);
  session.armLane(lane.id);
});

const startRuns = defineAction(
  'startRuns',
  fc.constantFrom(5, 100, 1000),
  ({ simulator }, sampleCount) => {
    for (const machine of simulator.machines) {
      if (machine.state.getValue().isConnected) machine.startRun({ sampleCount });
    }
  },
);

const STOP_EVENTS: Record<string, Action> = {
  pressStop: ({ machines }) => machines.stopAllMachines(),
  leaveForeground: ({ device }) =>
    [false, true].forEach((value) => device.isInForeground.setValue(value)),
  leaveScreen: (context) => {
    context.closeScreen();
    context.closeScreen = context.training.openControlScreen(context.session);
  },
};

const stopAction = fc.oneof(
  defineAction('stopAll', fc.constantFrom(...Object.keys(STOP_EVENTS)), (context, name) =>
    assertStops(context, context.getState().lanes, () => STOP_EVENTS[name]!(context)),
  ),
  defineAction('disarmLane', index, (context, laneIndex) => {
    const lane = selectItem(context.getState().lanes, laneIndex);
    assertStops(context, [lane], () => context.session.disarmLane(lane.id));
  }),
);

const changeAction = fc.oneof(
  defineAction('focusLane', index, ({ session, getState }, laneIndex) =>
    session.focusLane(selectItem(getState().lanes, laneIndex).id),
  ),
  defineAction('selectAthlete', index, ({ controls }, athleteIndex) =>
    controls.selectAthlete(selectItem([AMARA, JONAS, MEI], athleteIndex).id),
  ),
  defineAction('selectExercise', index, ({ controls, getState }, exerciseIndex) =>
    controls.selectExercise(selectItem(getState().exercises, exerciseIndex).id),
  ),
  defineAction('selectMode', fc.constantFrom('resisted', 'assisted'), ({ controls }, mode) => {
    controls.selectMode(mode);
    controls.setSpeedLimit(9);
  }),
  defineAction('setLoad', fc.integer({ min: -5, max: 60 }), ({ controls }, loadKg) =>
    controls.setLoad(loadKg),
  ),
  defineAction('pullBodyMass', fc.integer({ min: 40, max: 120 }), ({ repositories }, bodyMassKg) =>
    repositories.athletes.updateAthlete(AMARA.id, { bodyMassKg }),
  ),
);

const MACHINE_FAULTS: Record<string, (machine: SimulatedMachine, context: ModelContext) => void> = {
  dropLink: (machine) => machine.dropLink(),
  powerOff: (machine) => machine.powerOff(),
  silenceLink: (machine) => machine.setFaults({ isSilent: true }),
  corruptPackets: (machine) => machine.setFaults({ corruptsPackets: true }),
  keepLoad: (machine) => machine.setFaults({ keepsLoadOnDisconnect: true }),
  streamWhileIdle: (machine) => machine.streamWhileIdle(),
  disconnect: ({ specification }, { machines }) =>
    void machines.disconnectMachine(specification.id),
  armWhileDisconnected: (machine) => {
    machine.dropLink();
    machine.armLocally();
  },
};

const commandFault = fc.record({
  machineIndex: index,
  name: fc.constantFrom('configure', 'arm', 'stop'),
  kind: fc.constantFrom('refuse', 'delay', 'drop', 'ignore'),
  count: fc.constantFrom(1, 1, 2, 6),
  delayMillis: fc.constantFrom(300, 1100, 2500),
});

const fault = fc.oneof(
  defineAction(
    'injectFault',
    fc.tuple(fc.constantFrom(...Object.keys(MACHINE_FAULTS)), index),
    (context, [name, machineIndex]) =>
      MACHINE_FAULTS[name]!(selectMachine(context, machineIndex), context),
  ),
  defineAction('failCommand', commandFault, (context, { machineIndex, name, ...options }) =>
    selectMachine(context, machineIndex).setCommandFault(name, options),
  ),
);

export function repairMachine(context: ModelContext, machineIndex: number) {
  const machine = selectMachine(context, machineIndex);
  machine.clearFaults();
  machine.powerOn();
  // A later fault may make this connection fail.
  void Promise.allSettled([context.machines.connectMachine(machine.specification.id)]);
}

export const action = fc.oneof(
  { arbitrary: pressArm, weight: 5 },
  { arbitrary: startRuns, weight: 4 },
  { arbitrary: changeAction, weight: 3 },
  { arbitrary: stopAction, weight: 2 },
  { arbitrary: fault, weight: 4 },
  { arbitrary: defineAction('repairMachine', index, repairMachine), weight: 2 },
);
