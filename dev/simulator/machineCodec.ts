/** The machine's side of the protocol: the inverse of the app's codec, over the same layouts. */
import { findKey } from 'es-toolkit';
import type { MachineLimits } from '@/domain/machines/machine';
import {
  encodeBitMask,
  type SamplePacket,
  type StatusPacket,
} from '@/services/machines/gatt/codec';
import {
  ACTIVITY_CODES,
  COMMAND_HEADER_LAYOUT,
  type CommandName,
  IDENTITY_LAYOUT,
  LIMITS_LAYOUT,
  MACHINE_TYPE_CODES,
  MODE_CODES,
  OPCODES,
  RESPONSE_HEADER_LAYOUT,
  RESULT_CODES,
  SAMPLE_HEADER_LAYOUT,
  SAMPLE_LAYOUT,
  STATUS_LAYOUT,
} from '@/services/machines/gatt/protocol';
import type { MachineSpecification } from './machineCatalog';
import { SAMPLE_INTERVAL_S } from './model/physics';

export interface Command {
  name: CommandName;
  sequenceNumber: number;
  payload: Uint8Array;
}

export function decodeCommand(bytes: Uint8Array): Command | null {
  const header = COMMAND_HEADER_LAYOUT.decode(bytes);
  const name = findKey(OPCODES, (opcode) => opcode === header?.opcode);
  if (!header || !name) return null;
  const payload = bytes.subarray(COMMAND_HEADER_LAYOUT.byteLength);
  return { name, sequenceNumber: header.sequenceNumber, payload };
}

/** A successful response repeats the payload that the machine applied. */
export function encodeResponse(command: Command, resultCode: number): Uint8Array {
  return RESPONSE_HEADER_LAYOUT.encode(
    { opcode: OPCODES[command.name], sequenceNumber: command.sequenceNumber, resultCode },
    resultCode === RESULT_CODES.success ? command.payload : [],
  );
}

export function encodeIdentity({ generation, type }: MachineSpecification): Uint8Array {
  return IDENTITY_LAYOUT.encode({ generation, machineType: MACHINE_TYPE_CODES.indexOf(type) });
}

export function encodeLimits(limits: MachineLimits): Uint8Array {
  const modeMask = encodeBitMask(MODE_CODES, limits.supportedModes);
  return LIMITS_LAYOUT.encode({ ...limits, modeMask });
}

export function encodeFirmwareRevision(firmware: string): Uint8Array {
  return Uint8Array.from(firmware, (character) => character.charCodeAt(0));
}

export function encodeStatusPacket(packet: StatusPacket): Uint8Array {
  return STATUS_LAYOUT.encode({ ...packet, activity: ACTIVITY_CODES.indexOf(packet.activity) });
}

export function encodeSamplePacket({ sequenceNumber, armId, samples }: SamplePacket): Uint8Array {
  const payload = new Uint8Array(samples.length * SAMPLE_LAYOUT.byteLength);
  samples.forEach((sample, index) => {
    payload.set(SAMPLE_LAYOUT.encode(sample), index * SAMPLE_LAYOUT.byteLength);
  });
  const firstTimeS = samples[0]?.timeS ?? 0;
  const header = { sequenceNumber, armId, firstTimeS, intervalS: SAMPLE_INTERVAL_S };
  return SAMPLE_HEADER_LAYOUT.encode(header, payload);
}

export function countSamplesPerPacket(maxPacketLength: number): number {
  return Math.floor((maxPacketLength - SAMPLE_HEADER_LAYOUT.byteLength) / SAMPLE_LAYOUT.byteLength);
}
