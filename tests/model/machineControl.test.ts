import fc from 'fast-check';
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

/** With a null `delayMillis`, the next action runs before any promise has settled. */
const step = fc.record({ action, delayMillis: fc.constantFrom(null, 0, 10, 30, 100, 600, 1500) });
const sequence = fc.array(step, { maxLength: 60, size: 'max' });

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
  async ({ machineIds, exercises }) => {
    const property = fc.asyncProperty(
      fc.constantFrom(0, 20),
      sequence,
      async (latencyMillis, steps) => {
        const athletes = [AMARA, JONAS, MEI];
        const session = await startTestSession({ athletes, exercises, machineIds, latencyMillis });
        const context = { ...session, model: new SafetyModel(session) };
        for (const { action: runAction, delayMillis } of steps) {
          const result = runAction(context);
          if (result instanceof Promise) await result;
          if (delayMillis !== null) await context.clock.advanceTime(delayMillis);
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
      seed: SEED,
      numRuns: Math.ceil(SEQUENCE_COUNT / LAYOUTS.length),
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MILLIS,
);
