import type { Sample } from './entities';

/** The most samples that one rep can hold; the server refuses more. */
export const MAX_SAMPLE_COUNT = 200_000;

const RECORD_BYTE_COUNT = 8;
const IS_LITTLE_ENDIAN = true;

const TICKS_PER_SECOND = 10_000;
const SPEED_SCALE = 1000;
const FORCE_SCALE = 10;

function saturateUint16(value: number): number {
  return Math.min(Math.max(Math.round(value), 0), 0xffff);
}

function saturateInt16(value: number): number {
  return Math.min(Math.max(Math.round(value), -0x8000), 0x7fff);
}

/**
 * Encodes the first `MAX_SAMPLE_COUNT` of `samples` as little-endian records: time since the
 * previous sample (uint16, 0.1 ms), speed (int16, mm/s), force (uint16, 0.1 N), power (int16, W).
 */
export function encodeSamples(samples: readonly Sample[]): Uint8Array {
  const storedSamples = samples.slice(0, MAX_SAMPLE_COUNT);
  const view = new DataView(new ArrayBuffer(storedSamples.length * RECORD_BYTE_COUNT));
  let previousTick = 0;
  storedSamples.forEach((sample, index) => {
    const offset = index * RECORD_BYTE_COUNT;
    // Rounding the timestamp, not the difference, keeps the error from accumulating.
    const tick = Math.round(sample.timeS * TICKS_PER_SECOND);
    view.setUint16(offset, saturateUint16(tick - previousTick), IS_LITTLE_ENDIAN);
    view.setInt16(offset + 2, saturateInt16(sample.speedMs * SPEED_SCALE), IS_LITTLE_ENDIAN);
    view.setUint16(offset + 4, saturateUint16(sample.forceN * FORCE_SCALE), IS_LITTLE_ENDIAN);
    view.setInt16(offset + 6, saturateInt16(sample.powerW), IS_LITTLE_ENDIAN);
    previousTick = tick;
  });
  return new Uint8Array(view.buffer);
}

/** Decodes the output of `encodeSamples`. */
export function decodeSamples(bytes: Uint8Array): Sample[] {
  if (bytes.length % RECORD_BYTE_COUNT !== 0) {
    throw new RangeError(`bytes.length ${bytes.length} is not a multiple of ${RECORD_BYTE_COUNT}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const samples: Sample[] = [];
  let tick = 0;
  for (let offset = 0; offset < bytes.length; offset += RECORD_BYTE_COUNT) {
    tick += view.getUint16(offset, IS_LITTLE_ENDIAN);
    samples.push({
      timeS: tick / TICKS_PER_SECOND,
      speedMs: view.getInt16(offset + 2, IS_LITTLE_ENDIAN) / SPEED_SCALE,
      forceN: view.getUint16(offset + 4, IS_LITTLE_ENDIAN) / FORCE_SCALE,
      powerW: view.getInt16(offset + 6, IS_LITTLE_ENDIAN),
    });
  }
  return samples;
}
