import { createSprintTrace } from '@tests/support/traces';
import { decodeSamples, encodeSamples, MAX_SAMPLE_COUNT } from './samples';

const sample = { timeS: 0.003, speedMs: -1.5, forceN: 78.4, powerW: -118 };

it('encodes a sample as one little-endian 8-byte record', () => {
  expect([...encodeSamples([sample])]).toEqual([30, 0, 0x24, 0xfa, 0x10, 0x03, 0x8a, 0xff]);
});

it('decodes an encoded sample', () => {
  expect(decodeSamples(encodeSamples([sample]))).toEqual([sample]);
});

it('saturates values above their range', () => {
  const bytes = encodeSamples([{ timeS: 7, speedMs: 40, forceN: 7000, powerW: 40_000 }]);
  expect(decodeSamples(bytes)).toEqual([
    { timeS: 6.5535, speedMs: 32.767, forceN: 6553.5, powerW: 32_767 },
  ]);
});

it('saturates values below their range', () => {
  const bytes = encodeSamples([{ timeS: -1, speedMs: -40, forceN: -1, powerW: -40_000 }]);
  expect(decodeSamples(bytes)).toEqual([
    { timeS: 0, speedMs: -32.768, forceN: 0, powerW: -32_768 },
  ]);
});

it('accumulates no rounding error over 60 s at 333 Hz', () => {
  const decodedSamples = decodeSamples(encodeSamples(createSprintTrace({ durationS: 60 })));
  expect(decodedSamples.at(-1).timeS).toBe(60);
});

it('ends the recording at the sample limit', () => {
  const samples = Array(MAX_SAMPLE_COUNT + 1).fill(sample);
  expect(encodeSamples(samples).length).toBe(1_600_000);
});

it('decodes a view at an odd offset of a larger buffer', () => {
  const bytes = new Uint8Array([255, ...encodeSamples([sample]), 255]).subarray(1, 9);
  expect(decodeSamples(bytes)).toEqual([sample]);
});

it('rejects a truncated record', () => {
  expect(() => decodeSamples(new Uint8Array(9))).toThrow('bytes.length 9 is not a multiple of 8');
});
