import { MachineError } from '@/interfaces/MachineLink';

const INTEGER_TYPES = {
  uint8: { byteLength: 1, min: 0, max: 0xff },
  uint16: { byteLength: 2, min: 0, max: 0xffff },
  int16: { byteLength: 2, min: -0x8000, max: 0x7fff },
  uint32: { byteLength: 4, min: 0, max: 0xffffffff },
};

interface FieldDefinition {
  type: keyof typeof INTEGER_TYPES;
  /** Integer steps per unit: 100 stores kilograms with a resolution of 0.01 kg. */
  scale?: number;
}

interface Field<Name> {
  name: Name;
  byteOffset: number;
  byteLength: number;
  min: number;
  max: number;
  scale: number;
}

/** A packed record of little-endian fixed-point fields, in the order of their definition. */
export class PacketLayout<Name extends string> {
  readonly byteLength: number = 0;
  private readonly fields: Field<Name>[] = [];

  constructor(definitions: Record<Name, FieldDefinition>) {
    for (const name of Object.keys(definitions) as Name[]) {
      const { type, scale = 1 } = definitions[name];
      this.fields.push({ name, scale, byteOffset: this.byteLength, ...INTEGER_TYPES[type] });
      this.byteLength += INTEGER_TYPES[type].byteLength;
    }
  }

  /** Returns `values` followed by `payload`. Throws `invalidSettings` rather than wrap a value. */
  encode(values: Record<Name, number>, payload: ArrayLike<number> = []): Uint8Array {
    const bytes = new Uint8Array(this.byteLength + payload.length);
    for (const { name, byteOffset, byteLength, min, max, scale } of this.fields) {
      const integer = Math.round(values[name] * scale);
      if (!(integer >= min && integer <= max)) {
        throw new MachineError(
          'invalidSettings',
          `${name} must be from ${min / scale} to ${max / scale}; received ${values[name]}`,
        );
      }
      for (let index = 0; index < byteLength; index += 1) {
        bytes[byteOffset + index] = integer >> (8 * index);
      }
    }
    bytes.set(payload, this.byteLength);
    return bytes;
  }

  /** Reads the record at `startOffset`; returns null if `bytes` ends before the record does. */
  decode(bytes: Uint8Array, startOffset = 0): Record<Name, number> | null {
    if (bytes.length < startOffset + this.byteLength) return null;
    const values = {} as Record<Name, number>;
    for (const { name, byteOffset, byteLength, max, scale } of this.fields) {
      let unsigned = 0;
      for (let index = byteLength - 1; index >= 0; index -= 1) {
        unsigned = unsigned * 256 + (bytes[startOffset + byteOffset + index] ?? 0);
      }
      // Only a negative number in two's complement exceeds its type's maximum.
      values[name] = (unsigned > max ? unsigned - 256 ** byteLength : unsigned) / scale;
    }
    return values;
  }
}
