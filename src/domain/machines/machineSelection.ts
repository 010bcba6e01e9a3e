import type { Exercise, MachineType } from '@/domain/entities';
import { MACHINE_LABELS, type MachineLabel, type MachineSummary } from './machine';

export type MachineProblem =
  | { type: 'missingMachine'; machineType: MachineType }
  | { type: 'wrongMachineType'; machineType: MachineType }
  | { type: 'missingSynchroMachine'; label: MachineLabel };

type MachineRequirement = Pick<Exercise, 'machineType' | 'synchro'>;

/** Returns the `machines` that `exercise` can use: those of its type, and for synchro A and B. */
export function selectMachines(
  exercise: MachineRequirement,
  machines: MachineSummary[],
): MachineSummary[] {
  const candidates = machines.filter(({ type }) => type === exercise.machineType);
  if (!exercise.synchro) return candidates;
  return MACHINE_LABELS.flatMap(
    (label) => candidates.find((machine) => machine.label === label) ?? [],
  );
}

/** Returns why `exercise` cannot run on `machines`, or null if it can. */
export function findMachineProblem(
  exercise: MachineRequirement,
  machines: MachineSummary[],
): MachineProblem | null {
  const { machineType } = exercise;
  if (machines.length === 0) return { type: 'missingMachine', machineType };
  if (!machines.some(({ type }) => type === machineType)) {
    return { type: 'wrongMachineType', machineType };
  }
  if (!exercise.synchro) return null;
  const presentLabels = selectMachines(exercise, machines).map(({ label }) => label);
  const label = MACHINE_LABELS.filter((candidate) => !presentLabels.includes(candidate)).at(-1);
  return label ? { type: 'missingSynchroMachine', label } : null;
}
