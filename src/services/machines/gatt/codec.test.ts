import * as fc from 'fast-check';
import { CATEGORIES, DIRECTIONS, MACHINE_TYPES, MODES } from '@/domain/entities';
import { FIELD_LIMITS } from '@/domain/fieldLimits';
import { MACHINE_LIMITS } from '@dev/simulator/machineCatalog';
import { encodeLimits, encodeSamplePacket } from '@dev/simulator/machineCodec';
import { buildSettings } from '@tests/support/gatt';
import {
  decodeBatteryLevel,
  decodeFirmwareRevision,
  decodeIdentity,
  decodeLimits,
  decodeResponse,
  decodeSamplePacket,
  decodeSettings,
  decodeStatusPacket,
  encodeSettings,
} from './codec';
import { SETTINGS_LAYOUT } from './protocol';

function createFixedPointArbitrary({ min, max }, scale) {
  return fc.integer({ min: Math.ceil(min * scale), max: max * scale }).map((step) => step / scale);
}

const loadArbitrary = createFixedPointArbitrary({ min: 0, max: 327 }, 100);

const settingsArbitrary = fc.record({
  mode: fc.constantFrom(...MODES),
  category: fc.constantFrom(...CATEGORIES),
  direction: fc.constantFrom(...DIRECTIONS),
  loadKg: loadArbitrary,
  eccentricLoadKg: loadArbitrary,
  maxSpeedMs: fc.option(createFixedPointArbitrary(FIELD_LIMITS.maxSpeedMs, 1000)),
  variableGainKgPerMps: fc.option(
    createFixedPointArbitrary(FIELD_LIMITS.variableGainKgPerMps, 100),
  ),
  thresholdSpeedMs: fc.option(createFixedPointArbitrary(FIELD_LIMITS.thresholdSpeedMs, 1000)),
  distanceM: fc.option(createFixedPointArbitrary(FIELD_LIMITS.distanceM, 100)),
  reps: fc.option(fc.integer(FIELD_LIMITS.reps)),
});

const readingArbitrary = fc.record({
  speedMs: createFixedPointArbitrary({ min: -32, max: 32 }, 1000),
  forceN: createFixedPointArbitrary({ min: 0, max: 6553 }, 10),
  powerW: fc.integer({ min: -32_768, max: 32_767 }),
});

const samplePacketArbitrary = fc.record({
  sequenceNumber: fc.nat(0xffff),
  armId: fc.nat(0xff),
  samples: fc
    .tuple(fc.nat(200_000), fc.array(readingArbitrary, { minLength: 1, maxLength: 39 }))
    .map(([firstIndex, readings]) =>
      readings.map((reading, index) => ({ ...reading, timeS: (firstIndex + index) * 0.003 })),
    ),
});

describe('settings', () => {
  it('round-trips every combination', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        expect(decodeSettings(encodeSettings(settings))).toEqual(settings);
      }),
    );
  });

  it('encodes the documented example', () => {
    const settings = buildSettings({
      mode: 'assisted',
      direction: 'toward',
      loadKg: 3,
      eccentricLoadKg: 3,
      maxSpeedMs: 9.5,
    });

    expect(Buffer.from(encodeSettings(settings)).toString('hex')).toBe(
      '010001d4fe2c01091c2500000000b80b00',
    );
  });

  it('sends a negative load for assistance only', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        const isNegative = SETTINGS_LAYOUT.decode(encodeSettings(settings)).loadKg < 0;
        expect(isNegative).toBe(settings.mode === 'assisted' && settings.loadKg > 0);
      }),
    );
  });

  it.each([
    { loadKg: -8 },
    { loadKg: -8, mode: 'assisted' },
    { loadKg: 328 },
    { loadKg: NaN },
    { eccentricLoadKg: -1 },
    { maxSpeedMs: Infinity },
    { distanceM: 656 },
    { reps: 256 },
    { mode: 'unknown' },
  ])('refuses %o', (changes) => {
    expect(() => encodeSettings(buildSettings(changes))).toThrow(
      expect.objectContaining({ code: 'invalidSettings' }),
    );
  });

  it('rejects a confirmed load whose sign contradicts the mode', () => {
    const fields = SETTINGS_LAYOUT.decode(encodeSettings(buildSettings()));

    expect(decodeSettings(SETTINGS_LAYOUT.encode({ ...fields, loadKg: -8 }))).toBeNull();
  });
});

describe('sample packet', () => {
  it('round-trips every reading with its absolute time', () => {
    fc.assert(
      fc.property(samplePacketArbitrary, (packet) => {
        expect(decodeSamplePacket(encodeSamplePacket(packet))).toEqual({
          ...packet,
          samples: packet.samples.map((sample) => ({
            ...sample,
            timeS: expect.closeTo(sample.timeS, 6),
          })),
        });
      }),
    );
  });

  it('gives a prefix of its samples when truncated at any byte', () => {
    fc.assert(
      fc.property(samplePacketArbitrary, fc.nat(), (packet, cutIndex) => {
        const bytes = encodeSamplePacket(packet);
        const samples =
          decodeSamplePacket(bytes.subarray(0, cutIndex % bytes.length))?.samples ?? [];
        expect(samples.length).toBeLessThan(packet.samples.length);
        expect(samples).toEqual(decodeSamplePacket(bytes).samples.slice(0, samples.length));
      }),
    );
  });
});

it.each(MACHINE_TYPES)('round-trips the limits of a %s machine', (type) => {
  expect(decodeLimits(encodeLimits(MACHINE_LIMITS[type]))).toEqual(MACHINE_LIMITS[type]);
});

it('rejects a battery level above 100%', () => {
  expect(decodeBatteryLevel(Uint8Array.of(255))).toBeNull();
});

it('removes NUL padding from a firmware revision', () => {
  expect(decodeFirmwareRevision(Uint8Array.of(0x32, 0x2e, 0x34, 0, 0))).toBe('2.4');
});

it('decodes arbitrary bytes without throwing', () => {
  const decoders = [
    decodeBatteryLevel,
    decodeFirmwareRevision,
    decodeIdentity,
    decodeLimits,
    decodeResponse,
    decodeSamplePacket,
    decodeSettings,
    decodeStatusPacket,
  ];
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), (bytes) => {
      expect(() => decoders.map((decode) => decode(bytes))).not.toThrow();
    }),
  );
});
