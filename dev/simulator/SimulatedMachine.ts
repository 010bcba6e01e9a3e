import { noop } from 'es-toolkit';
import type { Sample } from '@/domain/entities';
import type { MachineLimits, MachineSettings } from '@/domain/machines/machine';
import type { CharacteristicAddress } from '@/interfaces/BleTransport';
import type { CancelTimer, Clock } from '@/interfaces/Clock';
import { MachineError } from '@/interfaces/MachineLink';
import type { Observable } from '@/interfaces/Observable';
import { decodeSettings } from '@/services/machines/gatt/codec';
import {
  BATTERY_LAYOUT,
  CHARACTERISTICS,
  type CommandName,
  RESULT_CODES,
} from '@/services/machines/gatt/protocol';
import { Store } from '@/services/Store';
import { addSpike, type CommandFault, type MachineFaults, NO_FAULTS } from './faults';
import { LOCAL_SETTINGS, MACHINE_LIMITS, type MachineSpecification } from './machineCatalog';
import {
  decodeCommand,
  encodeFirmwareRevision,
  encodeIdentity,
  encodeLimits,
  encodeResponse,
} from './machineCodec';
import { MachineFirmware, type SimulatedMachineState } from './MachineFirmware';
import { DEFAULT_ATHLETE, type RunOptions, simulateRun } from './model/simulateRun';
import type { Peripheral, SimulatedConnection } from './SimulatedConnection';

const AUTO_START_DELAY_MILLIS = 1000;
const LATE_RESPONSE_DELAY_MILLIS = 1500;
const EARLIEST_SPIKE_TIME_S = 0.5;

interface Dependencies {
  specification: MachineSpecification;
  clock: Clock;
  packetIntervalMillis: number;
  isAutoStartEnabled: () => boolean;
  getRunSeed: () => number;
}

interface LoggedCommand {
  name: CommandName;
  /** Null unless `name` is configure. */
  settings: MachineSettings | null;
}

/** One machine with its athlete, and the controls with which tests and the panel make it fail. */
export class SimulatedMachine implements Peripheral {
  readonly specification: MachineSpecification;
  readonly state: Observable<SimulatedMachineState>;
  readonly faults = new Store(NO_FAULTS);
  /** Every command that reached the machine, executed or not. */
  readonly commandLog: LoggedCommand[] = [];
  private readonly limits: MachineLimits;
  private readonly store: Store<SimulatedMachineState>;
  private readonly firmware: MachineFirmware;
  private connection: SimulatedConnection | null = null;
  private cancelAutoStart?: CancelTimer;

  constructor(private readonly dependencies: Dependencies) {
    const { specification, clock, packetIntervalMillis } = dependencies;
    this.specification = specification;
    this.limits = { ...MACHINE_LIMITS[specification.type] };
    this.state = this.store = new Store<SimulatedMachineState>({
      activity: 'idle',
      armId: 0,
      settings: null,
      isPoweredOn: true,
      isConnected: false,
      batteryPct: specification.batteryPct,
    });
    this.firmware = new MachineFirmware({
      clock,
      packetIntervalMillis,
      store: this.store,
      limits: this.limits,
      sendStatus: () => this.sendStatus(),
      sendSamples: (samples) => this.sendSamples(samples),
    });
  }

  /** Makes the athlete start. Does nothing unless the machine is armed. */
  startRun(options: RunOptions = {}): void {
    const { activity, settings } = this.state.getValue();
    if (activity !== 'armed' || !settings) return;
    const { nextRun } = this.faults.getValue();
    this.setFaults({ nextRun: {} });
    this.firmware.recordRun(this.createSamples(settings, { ...nextRun, ...options }));
  }

  /** Streams a run's samples although the machine is idle. */
  streamWhileIdle(): void {
    if (this.state.getValue().activity !== 'idle') return;
    this.firmware.startStream(this.createSamples(LOCAL_SETTINGS[this.specification.type]), noop);
  }

  /** Arms the machine from its own controls, with Arm id 0. The athlete does not start. */
  armLocally(): void {
    if (!this.state.getValue().isPoweredOn) return;
    this.cancelAutoStart?.();
    this.firmware.arm(LOCAL_SETTINGS[this.specification.type], 0);
  }

  setFaults(changes: Partial<MachineFaults>): void {
    this.faults.mergeValue(changes);
  }

  clearFaults(): void {
    this.faults.setValue(NO_FAULTS);
  }

  /** Applies `fault` to the next commands called `name`; undefined removes their fault. */
  setCommandFault(name: CommandName, fault: CommandFault | undefined): void {
    this.setFaults({ commands: { ...this.faults.getValue().commands, [name]: fault } });
  }

  /** The app reads the new limits on its next connection. */
  setLimits(changes: Partial<MachineLimits>): void {
    Object.assign(this.limits, changes);
  }

  setBatteryLevel(batteryPct: number): void {
    this.store.mergeValue({ batteryPct });
    const { batteryLevel } = CHARACTERISTICS;
    this.connection?.sendPacket(batteryLevel, this.readValue(batteryLevel));
  }

  dropLink(): void {
    this.connection?.drop();
  }

  powerOff(): void {
    this.store.mergeValue({ isPoweredOn: false });
    this.dropLink();
    this.firmware.disarm();
  }

  powerOn(): void {
    this.store.mergeValue({ isPoweredOn: true });
  }

  /** A second connection replaces the first, as on Android. */
  acceptConnection(connection: SimulatedConnection): void {
    this.dropLink();
    this.connection = connection;
    this.store.mergeValue({ isConnected: true });
  }

  handleDisconnection(): void {
    this.connection = null;
    this.store.mergeValue({ isConnected: false });
    if (!this.faults.getValue().keepsLoadOnDisconnect) this.firmware.disarm();
  }

  readValue(address: CharacteristicAddress): Uint8Array {
    switch (address) {
      case CHARACTERISTICS.identity:
        return encodeIdentity(this.specification);
      case CHARACTERISTICS.limits:
        return encodeLimits(this.limits);
      case CHARACTERISTICS.firmwareRevision:
        return encodeFirmwareRevision(this.specification.firmware);
      case CHARACTERISTICS.batteryLevel:
        return BATTERY_LAYOUT.encode(this.state.getValue());
      default:
        throw new MachineError('refused', `${address.characteristicUuid} is not readable`);
    }
  }

  handleCommandPacket(packet: Uint8Array): void {
    const command = decodeCommand(packet);
    if (!command) return;
    const { clock } = this.dependencies;
    const { name, payload } = command;
    const settings = name === 'configure' ? decodeSettings(payload) : null;
    this.commandLog.push({ name, settings });

    const fault = this.takeCommandFault(name);
    if (fault?.kind === 'ignore') return;
    const resultCode =
      fault?.kind === 'refuse' ? RESULT_CODES.notPermitted : this.firmware.executeCommand(command);
    if (name === 'arm' && resultCode === RESULT_CODES.success) this.scheduleAutoStart();
    if (fault?.kind === 'drop') return;

    // A late response belongs to the connection that carried its command.
    const { connection } = this;
    const sendResponse = (): void =>
      connection?.sendPacket(CHARACTERISTICS.controlPoint, encodeResponse(command, resultCode));
    if (fault?.kind !== 'delay') sendResponse();
    else clock.setTimeout(sendResponse, fault.delayMillis ?? LATE_RESPONSE_DELAY_MILLIS);
  }

  private takeCommandFault(name: CommandName): CommandFault | undefined {
    const fault = this.faults.getValue().commands[name];
    if (!fault) return undefined;
    const count = (fault.count ?? 1) - 1;
    this.setCommandFault(name, count > 0 ? { ...fault, count } : undefined);
    return fault;
  }

  private scheduleAutoStart(): void {
    const { clock, isAutoStartEnabled } = this.dependencies;
    this.cancelAutoStart?.();
    if (!isAutoStartEnabled()) return;
    this.cancelAutoStart = clock.setTimeout(() => this.startRun(), AUTO_START_DELAY_MILLIS);
  }

  private createSamples(settings: MachineSettings, options?: RunOptions): Sample[] {
    const conditions = { settings, limits: this.limits, athlete: DEFAULT_ATHLETE };
    return simulateRun(conditions, this.dependencies.getRunSeed(), options);
  }

  private sendStatus(): void {
    const { activity, armId } = this.state.getValue();
    this.connection?.sendStatus(activity, armId);
  }

  private sendSamples(samples: Sample[]): void {
    this.connection?.sendSamples(this.applyPendingSpike(samples), this.state.getValue().armId);
  }

  private applyPendingSpike(samples: Sample[]): Sample[] {
    const { spike } = this.faults.getValue();
    const firstSample = samples[0];
    if (!spike || !firstSample || firstSample.timeS < EARLIEST_SPIKE_TIME_S) return samples;
    this.setFaults({ spike: null });
    return [addSpike(firstSample, spike, this.limits), ...samples.slice(1)];
  }
}
