import type { MachineDescription, MachineSettings } from '@/domain/machines/machine';
import type { BleConnection } from '@/interfaces/BleTransport';
import type { Clock } from '@/interfaces/Clock';
import { MachineError, type MachineEvent, type MachineLink } from '@/interfaces/MachineLink';
import {
  decodeBatteryLevel,
  decodeFirmwareRevision,
  decodeIdentity,
  decodeLimits,
  decodeResponse,
  decodeSettings,
  encodeSettings,
} from './codec';
import { CommandQueue } from './CommandQueue';
import { NotificationFilter } from './NotificationFilter';
import {
  ARM_LAYOUT,
  CHARACTERISTICS,
  OPCODES,
  RESULT_CODES,
  SUPPORTED_GENERATION,
} from './protocol';

/** Longer than a command's timeout, because a read may be queued behind four subscriptions. */
const READ_TIMEOUT_MILLIS = 3000;

interface Dependencies {
  connection: BleConnection;
  clock: Clock;
  listener: (event: MachineEvent) => void;
}

type CharacteristicName = keyof typeof CHARACTERISTICS;
type Decoder<T> = (bytes: Uint8Array) => T | null;

export class GattMachineLink implements MachineLink {
  private readonly commandQueue: CommandQueue;
  private readonly notificationFilter = new NotificationFilter((event) => this.emitEvent(event));
  private unacknowledgedArmId: number | null = null;
  private phase: 'opening' | 'open' | 'closed' = 'opening';

  constructor(private readonly dependencies: Dependencies) {
    const { clock, connection } = dependencies;
    this.commandQueue = new CommandQueue({
      clock,
      writePacket: (packet) => connection.write(CHARACTERISTICS.controlPoint, packet),
    });
  }

  /** Checks the machine's generation and subscribes to its notifications. */
  async open(): Promise<void> {
    const { connection } = this.dependencies;
    const { isSupported } = await this.readValue('identity', decodeIdentity);
    if (!isSupported) {
      throw new MachineError('unsupportedMachine', `generation must be ${SUPPORTED_GENERATION}`);
    }
    const { controlPoint, status, samples, batteryLevel } = CHARACTERISTICS;
    connection.monitor(controlPoint, (bytes) => this.handleResponse(bytes));
    connection.monitor(status, (bytes) => this.notificationFilter.handleStatusPacket(bytes));
    connection.monitor(samples, (bytes) => this.notificationFilter.handleSamplePacket(bytes));
    connection.monitor(batteryLevel, (bytes) => this.handleBatteryLevel(bytes));
    // A monitor does not report when it is active, but a read completes after earlier operations.
    await this.readValue('identity', decodeIdentity);
    if (this.phase === 'closed')
      throw new MachineError('disconnected', 'link closed while opening');
    this.phase = 'open';
  }

  async readDescription(): Promise<MachineDescription> {
    const { type } = await this.readValue('identity', decodeIdentity);
    return {
      type,
      limits: await this.readValue('limits', decodeLimits),
      firmware: await this.readValue('firmwareRevision', decodeFirmwareRevision),
      batteryPct: await this.readValue('batteryLevel', decodeBatteryLevel),
    };
  }

  async configure(settings: MachineSettings): Promise<MachineSettings> {
    const payload = await this.commandQueue.sendCommand('configure', encodeSettings(settings));
    return decodeOrThrow('configure response', payload, decodeSettings);
  }

  async arm(armId: number): Promise<void> {
    this.unacknowledgedArmId = armId;
    await this.commandQueue.sendCommand('arm', ARM_LAYOUT.encode({ armId }));
  }

  async stop(): Promise<void> {
    await this.commandQueue.sendCommand('stop');
  }

  async disconnect(): Promise<void> {
    this.close();
    await this.dependencies.connection.disconnect();
  }

  handleConnectionLoss(): void {
    const wasOpen = this.phase === 'open';
    this.close();
    if (wasOpen) this.dependencies.listener({ type: 'disconnected' });
  }

  private close(): void {
    this.phase = 'closed';
    this.commandQueue.close();
  }

  private emitEvent(event: MachineEvent): void {
    if (this.phase === 'open') this.dependencies.listener(event);
  }

  private handleResponse(bytes: Uint8Array): void {
    const response = decodeResponse(bytes);
    if (!response) return;
    const wasAwaited = this.commandQueue.handleResponse(response);
    if (response.opcode !== OPCODES.arm || response.resultCode !== RESULT_CODES.success) return;

    const armId = ARM_LAYOUT.decode(response.payload)?.armId;
    if (armId !== this.unacknowledgedArmId) return;
    this.unacknowledgedArmId = null;
    // The caller was told that this Arm failed, yet the machine applied the load.
    if (!wasAwaited) this.notificationFilter.reportStatus('armed', armId);
  }

  private handleBatteryLevel(bytes: Uint8Array): void {
    const batteryPct = decodeBatteryLevel(bytes);
    if (batteryPct !== null) this.emitEvent({ type: 'battery', batteryPct });
  }

  private async readValue<T>(name: CharacteristicName, decode: Decoder<T>): Promise<T> {
    const { clock, connection } = this.dependencies;
    const bytes = await new Promise<Uint8Array>((resolve, reject) => {
      const cancelTimeout = clock.setTimeout(() => {
        const message = `${name} was not read within ${READ_TIMEOUT_MILLIS} ms`;
        reject(new MachineError('timeout', message));
      }, READ_TIMEOUT_MILLIS);
      connection.read(CHARACTERISTICS[name]).finally(cancelTimeout).then(resolve, reject);
    });
    return decodeOrThrow(name, bytes, decode);
  }
}

function decodeOrThrow<T>(valueName: string, bytes: Uint8Array, decode: Decoder<T>): T {
  const value = decode(bytes);
  if (value !== null) return value;
  throw new MachineError('invalidResponse', `${valueName} is malformed: [${bytes.join(', ')}]`);
}
