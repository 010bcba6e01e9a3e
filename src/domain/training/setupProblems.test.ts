import type { MachineSummary } from '@/domain/machines/machine';
import { buildAthlete, buildExercise, buildTarget } from '@tests/support/factories';
import { findSetupProblems, type SessionSetup } from './setupProblems';

const MACHINE_A: MachineSummary = {
  id: 'lane-1',
  name: 'Lane 1',
  type: 'sprint',
  isSupported: true,
  status: 'connected',
  label: 'A',
  firmware: null,
  lastSeen: null,
  batteryPct: null,
  limits: null,
};
const SYNCHRO = { exercises: [buildExercise({ synchro: true })] };

function findProblems(overrides: Partial<SessionSetup>) {
  return findSetupProblems({
    athletes: [buildAthlete()],
    exercises: [buildExercise()],
    machines: [MACHINE_A],
    targets: [],
    profiles: [],
    ...overrides,
  });
}

it('accepts a synchro exercise with machines A and B', () => {
  expect(findProblems({ ...SYNCHRO, machines: [MACHINE_A, { ...MACHINE_A, label: 'B' }] })).toEqual(
    [],
  );
});

it.each<[object, Partial<SessionSetup>]>([
  [{ type: 'missingAthlete' }, { athletes: [] }],
  [{ type: 'missingExercise' }, { exercises: [] }],
  [{ type: 'missingMachine' }, { machines: [{ ...MACHINE_A, status: 'reconnecting' }] }],
  [{ type: 'wrongMachineType' }, { machines: [{ ...MACHINE_A, type: 'strength' }] }],
  [{ type: 'missingSynchroMachine', label: 'B' }, SYNCHRO],
  [
    { type: 'missingSynchroMachine', label: 'A' },
    { ...SYNCHRO, machines: [{ ...MACHINE_A, label: 'B' }] },
  ],
  [{ type: 'missingProfile' }, { exercises: [buildExercise({ loadingMethod: 'speedDecrement' })] }],
])('reports %j', (expectedProblem, setup) => {
  expect(findProblems(setup)).toMatchObject([expectedProblem]);
});

it('names only the athlete without a body mass, once for all exercises', () => {
  const athlete = buildAthlete({ bodyMassKg: null });
  const setup = {
    athletes: [buildAthlete(), athlete],
    exercises: [buildExercise(), buildExercise()],
  };
  expect(findProblems(setup)).toMatchObject([{ type: 'missingBodyMass', athlete }]);
});

it('needs no body mass from an athlete with a target load', () => {
  const athlete = buildAthlete({ bodyMassKg: null });
  const exercise = buildExercise();
  const target = buildTarget({ athleteId: athlete.id, exerciseId: exercise.id, targetLoadKg: 5 });
  expect(findProblems({ athletes: [athlete], exercises: [exercise], targets: [target] })).toEqual(
    [],
  );
});
