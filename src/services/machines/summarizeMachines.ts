import { sortBy, uniqBy } from 'es-toolkit';
import type { MachineSummary, RememberedMachine } from '@/domain/machines/machine';
import type { DiscoveredMachine } from '@/interfaces/MachineLink';
import type { MachineConnection } from './MachineConnection';

interface MachineSources {
  discoveredMachines: DiscoveredMachine[];
  rememberedMachines: ReadonlyMap<string, RememberedMachine>;
  connections: ReadonlyMap<string, MachineConnection>;
}

/** Returns one summary per machine, sorted by name, with unsupported machines last. */
export function summarizeMachines(sources: MachineSources): MachineSummary[] {
  const { discoveredMachines, rememberedMachines, connections } = sources;
  const machines: DiscoveredMachine[] = [
    ...discoveredMachines,
    ...[...connections.values()].map(({ machine }) => machine),
    ...[...rememberedMachines.values()].map((machine) => ({ ...machine, isSupported: true })),
  ];
  const summaries = uniqBy(machines, ({ id }) => id).map(({ id, name, type, isSupported }) => {
    const remembered = rememberedMachines.get(id);
    const { status = 'disconnected', description } = connections.get(id)?.state.getValue() ?? {};
    return {
      id,
      name,
      type,
      isSupported,
      status,
      label: remembered?.label ?? null,
      firmware: description?.firmware ?? remembered?.firmware ?? null,
      lastSeen: remembered?.lastSeen ?? null,
      batteryPct: status === 'connected' && description ? description.batteryPct : null,
      limits: description?.limits ?? null,
    };
  });
  return sortBy(summaries, [({ isSupported }) => !isSupported, 'name']);
}
