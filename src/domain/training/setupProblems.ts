import { uniqBy } from 'es-toolkit';
import type { Athlete, Exercise, Profile, Target } from '@/domain/entities';
import type { MachineSummary } from '@/domain/machines/machine';
import { findMachineProblem, type MachineProblem } from '@/domain/machines/machineSelection';
import { findTarget } from './findTarget';
import { calculateLoad, type LoadProblem } from './load';

export type SetupProblem =
  | { type: 'missingAthlete' }
  | { type: 'missingExercise' }
  | (MachineProblem & { exercise: Exercise })
  /** A problem with an `athlete` blocks that athlete only. */
  | (LoadProblem & { athlete: Athlete; exercise: Exercise });

export interface SessionSetup {
  athletes: Athlete[];
  exercises: Exercise[];
  /** The selected machines. Those that are not connected are ignored. */
  machines: MachineSummary[];
  targets: Target[];
  /** The latest profile of each athlete who has one. */
  profiles: Profile[];
}

function findMachineProblems({ exercises, machines }: SessionSetup): SetupProblem[] {
  const connectedMachines = machines.filter(({ status }) => status === 'connected');
  const problems = exercises.flatMap((exercise) => {
    const problem = findMachineProblem(exercise, connectedMachines);
    return problem ? { ...problem, exercise } : [];
  });
  return uniqBy(problems, ({ exercise }) => exercise.machineType);
}

function findAthleteProblems(athlete: Athlete, setup: SessionSetup): SetupProblem[] {
  const profile = setup.profiles.find(({ athleteId }) => athleteId === athlete.id) ?? null;
  const problems = setup.exercises.flatMap((exercise) => {
    const target = findTarget(setup.targets, athlete.id, exercise);
    const { problem } = calculateLoad({ athlete, exercise, target, profile });
    return problem ? { ...problem, athlete, exercise } : [];
  });
  return uniqBy(problems, ({ type }) => type);
}

/** Returns the problems of `setup`. A problem that several exercises share is listed once. */
export function findSetupProblems(setup: SessionSetup): SetupProblem[] {
  const problems: SetupProblem[] = [];
  if (setup.athletes.length === 0) problems.push({ type: 'missingAthlete' });
  if (setup.exercises.length === 0) problems.push({ type: 'missingExercise' });
  return [
    ...problems,
    ...findMachineProblems(setup),
    ...setup.athletes.flatMap((athlete) => findAthleteProblems(athlete, setup)),
  ];
}
