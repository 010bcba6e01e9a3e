import * as fc from 'fast-check';
import {
  AMARA,
  ASSISTED_SPRINT,
  getActivity,
  JONAS,
  MEI,
  SPRINT,
  startTestSession,
  SYNCHRO_SPRINT,
} from '@tests/support/machineControl';
import { action, type ModelContext, repairMachine } from './actions';
import { SafetyModel } from './SafetyModel';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 90);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MILLIS = 2000 * SEQUENCE_COUNT;

const LAYOUTS = [
  { name: 'one machine', machineIds: ['lane-1'], exercises: [SPRINT, ASSISTED_SPRINT] },
  { name: 'two lanes', machineIds: ['lane-1', 'lane-2'], exercises: [SPRINT, ASSISTED_SPRINT] },
  { name: 'a synchro pair', machineIds: ['lane-1', 'lane-2'], exercises: [SYNCHRO_SPRINT, SPRINT] },
];

/** A pause of a few microtasks puts the next action between two steps of a promise chain. */
const pause = fc.oneof(
  { arbitrary: fc.record({ microtaskCount: fc.nat(12) }), weight: 1 },
  { arbitrary: fc.record({ delayMillis: fc.constantFrom(0, 10, 30, 100, 600, 1500) }), weight: 2 },
);
const sequence = fc.array(fc.tuple(action, pause), { maxLength: 60, size: 'max' });

async function waitForPause(
  { clock }: ModelContext,
  { microtaskCount = 0, delayMillis }: { microtaskCount?: number; delayMillis?: number },
) {
  for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  if (delayMillis !== undefined) await clock.advanceTime(delayMillis);
}

/** Two rounds, because a disconnection that is in progress during the first still completes. */
async function repairAndStopMachines(context: ModelContext) {
  for (const machineIndex of [0, 1, 0, 1]) {
    repairMachine(context, machineIndex);
    await context.clock.advanceTime(15_000);
  }
  context.machines.stopAllMachines();
  await context.clock.advanceTime(1000);
}

it.each(LAYOUTS)(
  'keeps $name safe under random coach actions and link faults',
  async (layout) => {
    const { machineIds, exercises } = layout;
    const property = fc.asyncProperty(
      fc.constantFrom(0, 20),
      sequence,
      async (latencyMillis, steps) => {
        const athletes = [AMARA, JONAS, MEI];
        const session = await startTestSession({ athletes, exercises, machineIds, latencyMillis });
        const context = { ...session, model: new SafetyModel(session) };
        for (const [runAction, stepPause] of steps) {
          const result = runAction(context);
          if (result instanceof Promise) await result;
          await waitForPause(context, stepPause);
          context.model.assertSafeState();
        }

        await repairAndStopMachines(context);
        context.model.assertSafeState();
        expect(new Set(context.simulator.machines.map(getActivity))).toEqual(new Set(['idle']));
        expect(context.getState().lanes.filter(({ status }) => status !== 'idle')).toEqual([]);
        await context.model.assertStoredReps();
        await context.database.close();
      },
    );
    await fc.assert(property, {
      seed: SEED + LAYOUTS.indexOf(layout),
      numRuns: Math.ceil(SEQUENCE_COUNT / LAYOUTS.length),
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MILLIS,
);
