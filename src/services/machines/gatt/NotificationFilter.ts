import type { MachineActivity, MachineEvent } from '@/interfaces/MachineLink';
import { decodeSamplePacket, decodeStatusPacket } from './codec';
import { NOTIFICATION_SEQUENCE_MODULUS } from './protocol';

/** Turns status and sample packets into events, dropping malformed, repeated and overtaken ones. */
export class NotificationFilter {
  private lastSequenceNumber: number | null = null;
  private status: { activity: MachineActivity; armId: number } | null = null;
  private lastSampleTimeS = -Infinity;

  constructor(private readonly emitEvent: (event: MachineEvent) => void) {}

  handleStatusPacket(bytes: Uint8Array): void {
    const packet = decodeStatusPacket(bytes);
    if (!packet || !this.acceptSequenceNumber(packet.sequenceNumber)) return;
    const { activity, armId } = packet;
    if (activity === this.status?.activity && armId === this.status.armId) return;
    this.reportStatus(activity, armId);
  }

  handleSamplePacket(bytes: Uint8Array): void {
    const packet = decodeSamplePacket(bytes);
    if (!packet || !this.acceptSequenceNumber(packet.sequenceNumber)) return;
    const { armId } = packet;
    if (armId !== this.status?.armId || this.status.activity === 'idle') return;
    // Samples prove that the rep has started, even if the status that said so is missing.
    if (this.status.activity === 'armed') this.reportStatus('recording', armId);

    const samples = packet.samples.filter(({ timeS }) => this.acceptSampleTime(timeS));
    if (samples.length > 0) this.emitEvent({ type: 'samples', armId, samples });
  }

  reportStatus(activity: MachineActivity, armId: number): void {
    if (activity === 'idle' || armId !== this.status?.armId) this.lastSampleTimeS = -Infinity;
    this.status = { activity, armId };
    this.emitEvent({ type: 'status', activity, armId });
  }

  /** The counter wraps, so a number is newer when it is less than half a cycle ahead. */
  private acceptSequenceNumber(sequenceNumber: number): boolean {
    if (this.lastSequenceNumber !== null) {
      const modulus = NOTIFICATION_SEQUENCE_MODULUS;
      const increment = (sequenceNumber - this.lastSequenceNumber + modulus) % modulus;
      if (increment === 0 || increment >= modulus / 2) return false;
    }
    this.lastSequenceNumber = sequenceNumber;
    return true;
  }

  private acceptSampleTime(timeS: number): boolean {
    if (timeS <= this.lastSampleTimeS) return false;
    this.lastSampleTimeS = timeS;
    return true;
  }
}
