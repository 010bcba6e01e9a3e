import assert from 'node:assert/strict';
import { isEqual, pick, sortBy } from 'es-toolkit';
import type { Rep } from '@/domain/entities';
import type { LaneState } from '@/services/training/sessionState';
import type { SimulatedMachine } from '@dev/simulator/SimulatedMachine';
import type { TestSession } from '@tests/support/machineControl';

const REP_FIELDS = ['athleteId', 'exerciseId', 'machineIds', 'mode', 'loadKg'] as const;
/** The Arm id of a machine that was armed from its own controls. */
const LOCAL_ARM_ID = 0;

/** What the screen showed when the coach pressed Arm. */
type ArmPress = Pick<Rep, (typeof REP_FIELDS)[number]>;

function sortPresses(presses: ArmPress[]) {
  return sortBy(
    presses.map((press) => pick(press, REP_FIELDS)),
    [(press) => JSON.stringify(press)],
  );
}

/** Compares the simulator and the database with what the coach saw and pressed. */
export class SafetyModel {
  /** Collected instead of thrown, because production code would catch an error from a listener. */
  private readonly violations: string[] = [];
  private readonly pendingPresses = new Map<string, ArmPress>();
  private readonly appliedPresses = new Map<string, ArmPress>();
  private readonly recordedPresses = new Set<ArmPress>();

  constructor(private readonly context: TestSession) {
    context.session.state.subscribe(() => this.checkScreen());
    for (const machine of context.simulator.machines) this.watchMachine(machine);
  }

  allowArm({ athlete, exercise, machines, mode, loadKg }: LaneState) {
    const machineIds = machines.map(({ id }) => id);
    const press = {
      athleteId: athlete!.id,
      exerciseId: exercise!.id,
      machineIds,
      mode,
      loadKg: loadKg!,
    };
    for (const id of machineIds) this.pendingPresses.set(id, press);
  }

  cancelArm(lanes = this.context.getState().lanes) {
    for (const { id } of lanes.flatMap((lane) => lane.machines)) this.pendingPresses.delete(id);
  }

  assertSafeState() {
    assert.deepEqual(this.violations, []);
    const isAnyMachineArmed = this.context.simulator.machines
      .map((machine) => machine.state.getValue())
      .some(({ activity, armId }) => activity !== 'idle' && armId !== LOCAL_ARM_ID);
    assert(
      !isAnyMachineArmed || this.context.machines.isAnyMachineLoaded.getValue(),
      'isAnyMachineLoaded is false while a machine is armed',
    );
  }

  /** Each recording that the screen showed is stored once, with the values shown at its Arm. */
  async assertStoredReps() {
    expect(sortPresses(await this.context.listStoredReps())).toEqual(
      sortPresses([...this.recordedPresses]),
    );
  }

  private watchMachine({ state, specification: { id } }: SimulatedMachine) {
    let previousActivity = state.getValue().activity;
    state.subscribe(() => {
      const { activity, armId, settings } = state.getValue();
      if (previousActivity === 'idle' && activity === 'armed' && armId !== LOCAL_ARM_ID) {
        const press = this.pendingPresses.get(id);
        this.pendingPresses.delete(id);
        if (press) this.appliedPresses.set(id, press);
        if (!isEqual([press?.mode, press?.loadKg], [settings?.mode, settings?.loadKg])) {
          this.violations.push(`${id} was armed without a press of Arm for its settings`);
        }
      }
      previousActivity = activity;
      this.checkScreen();
    });
  }

  private checkScreen() {
    for (const { status, machines, loadKg, athlete } of this.context.getState().lanes) {
      for (const { id } of machines) {
        const { activity, isConnected } = this.context.simulator.getMachine(id).state.getValue();
        if (status === 'idle' && isConnected && activity !== 'idle') {
          this.violations.push(`the screen says idle while ${id} is ${activity}`);
        }
        if (status !== 'armed' && status !== 'recording') continue;
        const press = this.appliedPresses.get(id);
        if (press?.loadKg !== loadKg || press.athleteId !== athlete?.id) {
          this.violations.push(`the screen shows another load or athlete than ${id} was armed for`);
        } else if (status === 'recording') {
          this.recordedPresses.add(press);
        }
      }
    }
  }
}
