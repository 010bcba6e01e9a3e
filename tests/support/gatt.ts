import type { MachineSettings } from '@/domain/machines/machine';
import type { MachineEvent } from '@/interfaces/MachineLink';
import { GattMachineConnector } from '@/services/machines/gatt/GattMachineConnector';
import type { MachineFaults } from '@dev/simulator/faults';
import { LOCAL_SETTINGS } from '@dev/simulator/machineCatalog';
import { SimulatedBleTransport, type SimulatorOptions } from '@dev/simulator/SimulatedBleTransport';
import { ManualClock } from './ManualClock';

export function buildSettings(changes: Partial<MachineSettings> = {}): MachineSettings {
  return { ...LOCAL_SETTINGS.sprint, loadKg: 8, eccentricLoadKg: 8, ...changes };
}

export function createConnector(options: Partial<SimulatorOptions> = {}) {
  const clock = new ManualClock();
  const simulator = new SimulatedBleTransport({ clock, isAutoStartEnabled: false, ...options });
  return { clock, simulator, connector: new GattMachineConnector({ transport: simulator, clock }) };
}

/** Opens the production link to the simulated "Lane 1" and collects its events. */
export async function openLink(options: Partial<SimulatorOptions> = {}) {
  const { clock, simulator, connector } = createConnector(options);
  const events: MachineEvent[] = [];
  const link = await connector.connect('lane-1', (event) => events.push(event));
  return {
    clock,
    simulator,
    connector,
    link,
    events,
    machine: simulator.getMachine('lane-1'),
    armMachine: async (armId = 1) => {
      await link.configure(buildSettings());
      await link.arm(armId);
    },
    getSamples: () => events.flatMap((event) => (event.type === 'samples' ? event.samples : [])),
    getActivities: () => events.flatMap((event) => (event.type === 'status' ? event.activity : [])),
  };
}

/** Records one whole 30 m sprint at 8 kg. */
export async function recordRun(
  options: Partial<SimulatorOptions> = {},
  faults: Partial<MachineFaults> = {},
) {
  const context = await openLink(options);
  await context.armMachine();
  context.machine.setFaults(faults);
  context.machine.startRun();
  await context.clock.advanceTime(15_000);
  return context;
}
