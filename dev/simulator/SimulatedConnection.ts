import { chunk } from 'es-toolkit';
import type { Sample } from '@/domain/entities';
import type { BleConnection, CharacteristicAddress } from '@/interfaces/BleTransport';
import { type MachineActivity, MachineError } from '@/interfaces/MachineLink';
import type { Observable } from '@/interfaces/Observable';
import { CHARACTERISTICS, NOTIFICATION_SEQUENCE_MODULUS } from '@/services/machines/gatt/protocol';
import type { MachineFaults } from './faults';
import { countSamplesPerPacket, encodeSamplePacket, encodeStatusPacket } from './machineCodec';
import type { Random } from './model/random';

const ATT_HEADER_LENGTH = 3;
const PACKET_FAULTS = ['truncate', 'repeat', 'reorder', 'drop'] as const;
/** The probability of each of `PACKET_FAULTS` while packets are corrupted. */
const PACKET_FAULT_PROBABILITY = 0.04;

/** The machine, as its connection sees it. */
export interface Peripheral {
  faults: Observable<MachineFaults>;
  readValue: (address: CharacteristicAddress) => Uint8Array;
  handleCommandPacket: (packet: Uint8Array) => void;
  handleDisconnection: () => void;
}

interface Dependencies {
  peripheral: Peripheral;
  mtu: number;
  random: Random;
  /** Runs `callback` after the radio's latency, in the order of the calls. */
  scheduleDelivery: (callback: () => void) => void;
  onConnectionLost: () => void;
}

/** The radio between the app and one machine: MTU, latency, silence and corrupted packets. */
export class SimulatedConnection implements BleConnection {
  private readonly listeners = new Map<CharacteristicAddress, (value: Uint8Array) => void>();
  private readonly maxPacketLength: number;
  private sequenceNumber = 0;
  private overtakenPacket: [CharacteristicAddress, Uint8Array] | null = null;
  private isOpen = true;

  constructor(private readonly dependencies: Dependencies) {
    this.maxPacketLength = dependencies.mtu - ATT_HEADER_LENGTH;
  }

  read(address: CharacteristicAddress): Promise<Uint8Array> {
    return this.sendRequest(() => this.dependencies.peripheral.readValue(address));
  }

  write(address: CharacteristicAddress, value: Uint8Array): Promise<void> {
    return this.sendRequest(() => {
      if (address !== CHARACTERISTICS.controlPoint || value.length > this.maxPacketLength) {
        const message = `${address.characteristicUuid} does not accept ${value.length} bytes`;
        throw new MachineError('refused', message);
      }
      this.dependencies.peripheral.handleCommandPacket(value);
    });
  }

  monitor(address: CharacteristicAddress, listener: (value: Uint8Array) => void): void {
    this.listeners.set(address, listener);
  }

  disconnect(): Promise<void> {
    this.close();
    return Promise.resolve();
  }

  /** Ends the connection without the app having asked. */
  drop(): void {
    this.close();
    this.dependencies.scheduleDelivery(this.dependencies.onConnectionLost);
  }

  sendStatus(activity: MachineActivity, armId: number): void {
    const packet = encodeStatusPacket({
      sequenceNumber: this.takeSequenceNumber(),
      armId,
      activity,
    });
    this.sendCorruptiblePacket(CHARACTERISTICS.status, packet);
  }

  sendSamples(allSamples: Sample[], armId: number): void {
    for (const samples of chunk(allSamples, countSamplesPerPacket(this.maxPacketLength))) {
      const packet = encodeSamplePacket({
        sequenceNumber: this.takeSequenceNumber(),
        armId,
        samples,
      });
      this.sendCorruptiblePacket(CHARACTERISTICS.samples, packet);
    }
  }

  sendPacket(address: CharacteristicAddress, packet: Uint8Array): void {
    if (this.dependencies.peripheral.faults.getValue().isSilent) return;
    this.dependencies.scheduleDelivery(() => {
      if (this.isOpen) this.listeners.get(address)?.(packet.subarray(0, this.maxPacketLength));
    });
  }

  private sendCorruptiblePacket(address: CharacteristicAddress, packet: Uint8Array): void {
    const { peripheral, random } = this.dependencies;
    const fault = peripheral.faults.getValue().corruptsPackets
      ? PACKET_FAULTS[Math.floor(random() / PACKET_FAULT_PROBABILITY)]
      : undefined;
    const { overtakenPacket } = this;
    this.overtakenPacket = fault === 'reorder' ? [address, packet] : null;

    if (fault === 'truncate')
      this.sendPacket(address, packet.subarray(0, random() * packet.length));
    if (fault === 'repeat') this.sendPacket(address, packet);
    if (fault === 'repeat' || !fault) this.sendPacket(address, packet);
    if (overtakenPacket) this.sendPacket(...overtakenPacket);
  }

  /** The machine handles a request at once; only its answer takes time. */
  private sendRequest<T>(handleRequest: () => T): Promise<T> {
    return new Promise((resolve) => {
      if (!this.isOpen) throw new MachineError('disconnected', 'the connection is closed');
      if (this.dependencies.peripheral.faults.getValue().isSilent) return;
      const result = handleRequest();
      this.dependencies.scheduleDelivery(() => resolve(result));
    });
  }

  private takeSequenceNumber(): number {
    this.sequenceNumber = (this.sequenceNumber + 1) % NOTIFICATION_SEQUENCE_MODULUS;
    return this.sequenceNumber;
  }

  private close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.dependencies.peripheral.handleDisconnection();
  }
}
