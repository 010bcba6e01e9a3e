import { compact, partition, sortBy } from 'es-toolkit';
import type { Exercise } from '@/domain/entities';
import { MACHINE_LABELS, type MachineSummary } from '@/domain/machines/machine';
import { selectMachines } from '@/domain/machines/machineSelection';
import type { Lane } from './Lane';

/** Returns the ids of machines A and B if the lane's exercise and machine belong to that pair. */
function findSynchroPair(lane: Lane, exercises: Exercise[], machines: MachineSummary[]): string[] {
  const exercise = exercises.find(({ id }) => id === lane.exerciseId);
  const pairIds = exercise?.synchro ? selectMachines(exercise, machines).map(({ id }) => id) : [];
  const isComplete = pairIds.length === MACHINE_LABELS.length;
  return isComplete && pairIds.some((id) => id === lane.machineId) ? pairIds : [];
}

/**
 * Gives each machine to exactly one lane. A lane with a rep in progress keeps its machines, a
 * lane with a synchro exercise takes A and B if both are free, and any other takes its own.
 */
export function assignMachines(
  lanes: Lane[],
  exercises: Exercise[],
  machines: MachineSummary[],
): void {
  const [busyLanes, freeLanes] = partition(lanes, (lane) => lane.isBusy);
  const assignedIds = new Set(busyLanes.flatMap((lane) => lane.controlledMachineIds));
  const requests = freeLanes.map((lane) => ({
    lane,
    pairIds: findSynchroPair(lane, exercises, machines),
  }));
  const sortedRequests = sortBy(requests, [
    ({ pairIds }) => -pairIds.length,
    ({ lane }) => !lane.isVisible,
  ]);

  for (const { lane, pairIds } of sortedRequests) {
    const machineIds =
      [pairIds, compact([lane.machineId])].find(
        (ids) => ids.length > 0 && ids.every((id) => !assignedIds.has(id)),
      ) ?? [];
    for (const id of machineIds) assignedIds.add(id);
    lane.setControlledMachines(machineIds);
  }
}
