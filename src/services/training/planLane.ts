import { compact, uniq } from 'es-toolkit';
import type { Athlete, Exercise } from '@/domain/entities';
import type { MachineLimits, MachineSummary } from '@/domain/machines/machine';
import { getLoadRange, intersectLimits } from '@/domain/machines/machineLimits';
import { findMachineProblem } from '@/domain/machines/machineSelection';
import { suggestNextLoad } from '@/domain/profiles/profileLoads';
import { listValidReps } from '@/domain/results/sessionResults';
import type { ArmProblem } from '@/domain/training/armProblem';
import { findTarget } from '@/domain/training/findTarget';
import { alignLoadRange } from '@/domain/training/load';
import { planRep } from '@/domain/training/repPlan';
import type { Lane } from './Lane';
import type { LaneGroup } from './LaneGroup';
import type { ManualSettings } from './ManualSettings';
import type { LanePlan, SessionData } from './sessionState';

export interface SessionContext {
  data: SessionData;
  /** The machines that take part in the session. */
  machines: MachineSummary[];
  lanes: LaneGroup;
  manualSettings: ManualSettings;
}

const EMPTY_PLAN: Omit<LanePlan, 'athlete' | 'exercise' | 'problem'> = {
  mode: 'resisted',
  availableModes: [],
  bodySide: null,
  loadKg: null,
  loadSource: null,
  loadRange: null,
  speedLimitMs: null,
  variableCurve: null,
  settings: null,
};

export function listLaneMachines(lane: Lane, { machines }: SessionContext): MachineSummary[] {
  return compact(
    lane.controlledMachineIds.map((id) => machines.find((machine) => machine.id === id)),
  );
}

/** When the profile needs no further load, the last run's load is offered again. */
function suggestProfileLoad(
  athlete: Athlete,
  data: SessionData,
  limits: MachineLimits | null,
): number | undefined {
  if (data.session.kind !== 'profile') return undefined;
  const completedLoadsKg = listValidReps(data.reps)
    .filter(({ athleteId }) => athleteId === athlete.id)
    .map(({ loadKg }) => loadKg);
  const loadKg = suggestNextLoad({
    bodyMassKg: athlete.bodyMassKg,
    completedLoadsKg: uniq(completedLoadsKg),
    limits: limits ?? { minLoadKg: 0, maxLoadKg: Infinity },
  });
  return loadKg ?? completedLoadsKg.at(-1);
}

function findLaneProblem(
  lane: Lane,
  exercise: Exercise,
  context: SessionContext,
): ArmProblem | null {
  const laneMachines = listLaneMachines(lane, context);
  const machineProblem = findMachineProblem(exercise, laneMachines);
  if (machineProblem?.type === 'missingSynchroMachine') {
    return findMachineProblem(exercise, context.machines) ?? { type: 'synchroUnavailable' };
  }
  const isArmedElsewhere = context.lanes.visibleLanes.some(
    (otherLane) => otherLane !== lane && otherLane.fixedPlan?.athlete?.id === lane.athleteId,
  );
  return machineProblem ?? (isArmedElsewhere ? { type: 'athleteArmedElsewhere' } : null);
}

/** Returns the plan for the lane's current selection, whether or not the lane is armed. */
export function planLane(lane: Lane, context: SessionContext): LanePlan {
  const { data, manualSettings } = context;
  const athlete = data.athletes.find(({ id }) => id === lane.athleteId) ?? null;
  const exercise = data.exercises.find(({ id }) => id === lane.exerciseId) ?? null;
  if (!athlete || !exercise) {
    const problem = { type: athlete ? 'missingExercise' : 'missingAthlete' } as const;
    return { ...EMPTY_PLAN, athlete, exercise, problem };
  }

  const mode = lane.mode ?? exercise.mode;
  const limits = intersectLimits(
    compact(listLaneMachines(lane, context).map((machine) => machine.limits)),
  );
  const { load, settings, problem, ...modeParameters } = planRep({
    ...manualSettings.getValues({ athleteId: athlete.id, exerciseId: exercise.id, mode }),
    athlete,
    exercise,
    mode,
    limits,
    target: findTarget(data.targets, athlete.id, exercise),
    profile: data.profiles.find(({ athleteId }) => athleteId === athlete.id) ?? null,
    suggestedLoadKg: suggestProfileLoad(athlete, data, limits),
  });
  const laneProblem = findLaneProblem(lane, exercise, context);
  return {
    ...modeParameters,
    athlete,
    exercise,
    mode,
    availableModes: limits && data.session.kind === 'training' ? limits.supportedModes : [mode],
    bodySide: lane.bodySide,
    loadKg: load.loadKg,
    loadSource: load.source,
    loadRange: limits && alignLoadRange(getLoadRange(limits, mode)),
    problem: laneProblem ?? problem,
    settings: laneProblem ? null : settings,
  };
}
