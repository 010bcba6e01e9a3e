import * as fc from 'fast-check';
import { PacketLayout } from './PacketLayout';

it('packs scaled fields in little-endian order, followed by the payload', () => {
  const layout = new PacketLayout({
    count: { type: 'uint32' },
    load: { type: 'int16', scale: 100 },
  });

  expect([...layout.encode({ count: 0x01020304, load: -1.5 }, [9])]).toEqual([
    4, 3, 2, 1, 0x6a, 0xff, 9,
  ]);
});

describe.each([
  ['uint8', 0, 255],
  ['uint16', 0, 65_535],
  ['int16', -32_768, 32_767],
  ['uint32', 0, 4_294_967_295],
] as const)('%s', (type, min, max) => {
  const layout = new PacketLayout({ value: { type } });

  it('round-trips every value in its range', () => {
    fc.assert(
      fc.property(fc.integer({ min, max }), (value) => {
        expect(layout.decode(layout.encode({ value }))).toEqual({ value });
      }),
      { examples: [[min], [max]] },
    );
  });

  it.each([min - 1, max + 1, NaN, Infinity])('refuses %d and names the field', (value) => {
    expect(() => layout.encode({ value })).toThrow(
      `value must be from ${min} to ${max}; received ${value}`,
    );
  });

  it('decodes a truncated record as null', () => {
    expect(layout.decode(layout.encode({ value: max }).subarray(1))).toBeNull();
  });
});
