import { replaceEqualDeep } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { MachineRepository } from '@/database/repositories/MachineRepository';
import { toTimestamp } from '@/domain/dates';
import {
  MACHINE_LABELS,
  type MachineLabel,
  type MachineSummary,
  type RememberedMachine,
} from '@/domain/machines/machine';
import type { Clock } from '@/interfaces/Clock';
import {
  type DiscoveredMachine,
  type MachineConnector,
  MachineError,
} from '@/interfaces/MachineLink';
import type { Observable } from '@/interfaces/Observable';
import { Store } from '@/services/Store';
import { MachineConnection } from './MachineConnection';
import { MachineController } from './MachineController';
import { MachineScanner, type ScanState } from './MachineScanner';
import { summarizeMachines } from './summarizeMachines';

interface RegistryState extends Omit<ScanState, 'discoveredMachines'> {
  machines: MachineSummary[];
  /** The machines that failed to confirm a Stop, or lost their link under load. */
  unconfirmedStopMachineIds: string[];
}

interface Dependencies {
  connector: MachineConnector;
  repositories: {
    machines: Pick<MachineRepository, 'listMachines' | 'saveMachine' | 'deleteMachine'>;
  };
  clock: Clock;
}

/** Finds, remembers and connects this tablet's machines. */
export class MachineRegistry {
  private readonly store: Store<RegistryState>;
  readonly state: Observable<RegistryState>;
  private readonly loadStore = new Store(false);
  /** Whether any machine is under load, or has not confirmed that it is not. */
  readonly isAnyMachineLoaded: Observable<boolean> = this.loadStore;

  private readonly scanner: MachineScanner;
  private readonly connections = new Map<string, MachineConnection>();
  private readonly rememberedMachines = new Map<string, RememberedMachine>();

  constructor(private readonly dependencies: Dependencies) {
    this.scanner = new MachineScanner(dependencies);
    this.state = this.store = new Store(this.buildState());
    this.scanner.state.subscribe(() => this.publishState());
  }

  /** Reads the remembered machines. It does not use the radio, so it shows no permission prompt. */
  async loadMachines(): Promise<void> {
    const machines = await this.dependencies.repositories.machines.listMachines();
    for (const machine of machines) this.rememberedMachines.set(machine.id, machine);
    this.publishState();
  }

  /** A failure appears in `state`, as `radioState` or `scanError`. */
  startScan(): Promise<void> {
    return this.scanner.startScan();
  }

  stopScan(): void {
    this.scanner.stopScan();
  }

  /** Rejects with a `MachineError`. A new machine takes the first free label of its type. */
  async connectMachine(machineId: string): Promise<void> {
    const connection = this.connections.get(machineId) ?? this.createConnection(machineId);
    if (!(await this.scanner.requestRadio())) {
      throw new MachineError('permissionDenied', `no permission to connect to ${machineId}`);
    }
    await connection.connect();
    const { status, description } = connection.state.getValue();
    if (status !== 'connected' || !description) return;
    await this.saveMachines([
      {
        id: machineId,
        name: connection.machine.name,
        type: description.type,
        label: this.selectLabel(connection.machine),
        firmware: description.firmware,
        lastSeen: toTimestamp(this.dependencies.clock.now()),
      },
    ]);
  }

  /** Sends Stop first. It also cancels a connection or reconnection. */
  async disconnectMachine(machineId: string): Promise<void> {
    await this.connections.get(machineId)?.disconnect();
  }

  async forgetMachine(machineId: string): Promise<void> {
    await this.disconnectMachine(machineId);
    await this.dependencies.repositories.machines.deleteMachine(machineId);
    this.connections.delete(machineId);
    this.rememberedMachines.delete(machineId);
    this.publishState();
  }

  /** If another machine of the same type has `label`, the two swap labels. */
  async setLabel(machineId: string, label: MachineLabel | null): Promise<void> {
    const machine = this.rememberedMachines.get(machineId);
    if (!machine || machine.label === label) return;
    const holder = label && this.findLabelHolder(machine, label);
    await this.saveMachines(
      compact([{ ...machine, label }, holder && { ...holder, label: machine.label }]),
    );
  }

  /** Writes Stop to every linked machine before it returns, and repeats it until confirmed. */
  stopAllMachines(): void {
    for (const { driver } of this.connections.values()) void driver.stop();
  }

  /** Clears the load warning of unreachable machines, once the coach has checked them. */
  dismissLoadWarning(): void {
    for (const { driver } of this.connections.values()) driver.dismissLoadWarning();
  }

  /** The caller disposes the controller. */
  createController(machineIds: string[]): MachineController {
    const connections = compact(machineIds.map((id) => this.connections.get(id)));
    return new MachineController({ connections, clock: this.dependencies.clock });
  }

  /** Stops and disconnects every machine. */
  dispose(): void {
    this.scanner.dispose();
    for (const connection of this.connections.values()) void connection.disconnect();
  }

  private createConnection(machineId: string): MachineConnection {
    const machine = this.store.getValue().machines.find(({ id }) => id === machineId);
    if (!machine?.isSupported) {
      throw new MachineError('unsupportedMachine', `${machineId} is not a supported machine`);
    }
    const connection = new MachineConnection({ ...this.dependencies, machine });
    connection.state.subscribe(() => this.publishState());
    connection.driver.state.subscribe(() => this.publishState());
    this.connections.set(machineId, connection);
    return connection;
  }

  private findLabelHolder(
    { type }: Pick<RememberedMachine, 'type'>,
    label: MachineLabel,
  ): RememberedMachine | undefined {
    const machines = [...this.rememberedMachines.values()];
    return machines.find((machine) => machine.type === type && machine.label === label);
  }

  private selectLabel(machine: DiscoveredMachine): MachineLabel | null {
    const remembered = this.rememberedMachines.get(machine.id);
    if (remembered) return remembered.label;
    return MACHINE_LABELS.find((label) => !this.findLabelHolder(machine, label)) ?? null;
  }

  private async saveMachines(machines: RememberedMachine[]): Promise<void> {
    for (const machine of machines) this.rememberedMachines.set(machine.id, machine);
    this.publishState();
    for (const machine of machines)
      await this.dependencies.repositories.machines.saveMachine(machine);
  }

  private buildState(): RegistryState {
    const { rememberedMachines, connections } = this;
    const { discoveredMachines, ...scanState } = this.scanner.state.getValue();
    return {
      ...scanState,
      machines: summarizeMachines({ discoveredMachines, rememberedMachines, connections }),
      unconfirmedStopMachineIds: [...connections.values()]
        .filter(({ driver }) => driver.state.getValue().isStopUnconfirmed)
        .map(({ machine }) => machine.id),
    };
  }

  private publishState(): void {
    const connections = [...this.connections.values()];
    this.loadStore.setValue(connections.some(({ driver }) => driver.state.getValue().mayBeLoaded));
    this.store.setValue(replaceEqualDeep(this.store.getValue(), this.buildState()));
  }
}
