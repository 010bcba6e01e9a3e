import { MACHINE_TYPE_LABELS, MODE_LABELS } from '@/domain/labels';
import type { MachineProblem } from '@/domain/machines/machineSelection';
import type { Units } from '@/domain/units';
import type { LoadRangeViolation } from './load';
import { formatShortLoad } from './loadText';
import type { PlanProblem } from './repPlan';

/** Every reason for which a lane cannot be armed until the coach changes something. */
export type ArmProblem =
  | PlanProblem
  | MachineProblem
  | { type: 'missingAthlete' }
  | { type: 'missingExercise' }
  | { type: 'athleteArmedElsewhere' }
  /** Machines A and B are connected, but one is armed on its own or this lane is neither. */
  | { type: 'synchroUnavailable' };

function formatLoadLimit({ requiredKg, limitKg }: LoadRangeViolation, units: Units): string {
  const limitName = requiredKg > limitKg ? 'limit' : 'minimum';
  return `this machine's ${limitName} is ${formatShortLoad(limitKg, units)}`;
}

/** Returns the message for an `ArmProblem`, a `LoadProblem` or a `SetupProblem`. */
export function formatProblem(
  problem: ArmProblem,
  units: Units,
  athleteName = 'This athlete',
): string {
  const formatSpeed = units.speed.formatValue;
  switch (problem.type) {
    case 'missingAthlete':
      return 'Choose at least one athlete';
    case 'missingExercise':
      return 'Choose at least one exercise';
    case 'missingMachine':
      return `Connect a ${MACHINE_TYPE_LABELS[problem.machineType].toLowerCase()}`;
    case 'wrongMachineType':
      return `This exercise needs a ${MACHINE_TYPE_LABELS[problem.machineType].toLowerCase()}`;
    case 'missingSynchroMachine':
      return `Connect machine ${problem.label}`;
    case 'synchroUnavailable':
      return 'Synchro runs on machines A and B, once both are free';
    case 'athleteArmedElsewhere':
      return `${athleteName} is on another machine`;
    case 'missingBodyMass':
      return `${athleteName} needs a body mass for this load`;
    case 'missingProfile':
      return `${athleteName} needs a load–velocity profile for this load`;
    case 'unusableProfile':
      return `${athleteName} needs a new profile: in the latest, speed does not fall with load`;
    case 'targetSpeedTooHigh':
      return `${athleteName} has a target of ${formatSpeed(problem.speedMs)}, above their max speed of ${formatSpeed(problem.v0)}`;
    case 'loadOutOfRange':
      return `Needs ${formatShortLoad(problem.requiredKg, units)}; ${formatLoadLimit(problem, units)}`;
    case 'eccentricLoadOutOfRange':
      return `Needs ${formatShortLoad(problem.requiredKg, units)} eccentric; ${formatLoadLimit(problem, units)}`;
    case 'unsupportedMode':
      return `This machine has no ${MODE_LABELS[problem.mode]} mode`;
    case 'missingDistance':
      return 'Assisted mode needs an exercise with a distance';
    case 'missingSpeedLimit':
      return `${athleteName} needs a speed limit for this mode`;
    case 'speedLimitTooHigh':
      return `Needs ${formatSpeed(problem.speedLimitMs)}; this machine's limit is ${formatSpeed(problem.maxSpeedMs)}`;
    case 'unconfirmedSpeedLimit':
      return `${athleteName} would be towed at up to ${formatSpeed(problem.speedLimitMs)}, over 110% of their max speed of ${formatSpeed(problem.v0)}`;
    case 'missingVariableCurve':
      return 'Set how the load changes with speed';
    case 'invalidExercise':
      return 'This exercise has a setting that this machine cannot use';
  }
}
