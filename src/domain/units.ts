/** A display unit for values that are stored in SI units. */
export interface Unit {
  symbol: string;
  fromSi: (siValue: number) => number;
  toSi: (displayValue: number) => number;
  /** The converted number alone: "8.0". */
  formatNumber: (siValue: number) => string;
  /** The converted number and the symbol: "8.0 kg". */
  formatValue: (siValue: number) => string;
}

export interface UnitPreferences {
  massUnit: 'kg' | 'lb';
  speedUnit: 'm/s' | 'km/h' | 'mph';
  distanceUnit: 'm' | 'yd';
}

export type Quantity =
  'load' | 'bodyMass' | 'height' | 'speed' | 'slope' | 'distance' | 'force' | 'power' | 'time';

export type Units = Record<Quantity, Unit>;

export const KILOGRAMS_PER_POUND = 0.45359237;
export const CENTIMETRES_PER_INCH = 2.54;

const SI_FACTORS = {
  kg: 1,
  lb: KILOGRAMS_PER_POUND,
  'm/s': 1,
  'km/h': 1 / 3.6,
  mph: 0.44704,
  m: 1,
  yd: 0.9144,
};

interface Precision {
  decimalCount: number;
  /** Whether "64.0" is shown as "64". */
  trimsZeros?: boolean;
}

function createUnit(symbol: string, siFactor: number, precision: Precision): Unit {
  const fromSi = (siValue: number): number => siValue / siFactor;
  function formatNumber(siValue: number): string {
    // The round trip through Number turns "-0.0" into "0.0".
    const rounded = Number(fromSi(siValue).toFixed(precision.decimalCount));
    return precision.trimsZeros ? String(rounded) : rounded.toFixed(precision.decimalCount);
  }
  return {
    symbol,
    fromSi,
    toSi: (displayValue) => displayValue * siFactor,
    formatNumber,
    formatValue: (siValue) => `${formatNumber(siValue)} ${symbol}`,
  };
}

export function createUnits({ massUnit, speedUnit, distanceUnit }: UnitPreferences): Units {
  const massFactor = SI_FACTORS[massUnit];
  const speedFactor = SI_FACTORS[speedUnit];
  const trimmedTenths = { decimalCount: 1, trimsZeros: true };
  return {
    load: createUnit(massUnit, massFactor, { decimalCount: 1 }),
    bodyMass: createUnit(massUnit, massFactor, trimmedTenths),
    // Heights are stored in centimetres.
    height:
      distanceUnit === 'm'
        ? createUnit('cm', 1, trimmedTenths)
        : createUnit('in', CENTIMETRES_PER_INCH, trimmedTenths),
    speed: createUnit(speedUnit, speedFactor, { decimalCount: 2 }),
    slope: createUnit(`${speedUnit}/${massUnit}`, speedFactor / massFactor, { decimalCount: 3 }),
    distance: createUnit(distanceUnit, SI_FACTORS[distanceUnit], trimmedTenths),
    force: createUnit('N', 1, { decimalCount: 0 }),
    power: createUnit('W', 1, { decimalCount: 0 }),
    time: createUnit('s', 1, { decimalCount: 2 }),
  };
}

export const METRIC_PREFERENCES: UnitPreferences = {
  massUnit: 'kg',
  speedUnit: 'm/s',
  distanceUnit: 'm',
};
