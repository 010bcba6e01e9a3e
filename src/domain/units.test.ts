import { createUnits, METRIC_PREFERENCES } from './units';

const metric = createUnits(METRIC_PREFERENCES);
const imperial = createUnits({ massUnit: 'lb', speedUnit: 'mph', distanceUnit: 'yd' });

it('formats a load with one decimal', () => {
  expect(metric.load.formatValue(8)).toBe('8.0 kg');
});

it('omits the decimal of a whole body mass', () => {
  expect(metric.bodyMass.formatValue(64)).toBe('64 kg');
});

it('never formats a negative zero', () => {
  expect(metric.speed.formatValue(-0.001)).toBe('0.00 m/s');
});

it.each([
  ['load', 10, '22.0 lb'],
  ['speed', 10, '22.37 mph'],
  ['distance', 36.576, '40 yd'],
  ['height', 177.8, '70 in'],
  ['slope', 0.1, '0.101 mph/lb'],
] as const)('converts a %s of %d to %s', (quantity, siValue, expected) => {
  expect(imperial[quantity].formatValue(siValue)).toBe(expected);
});

it('converts pounds back to kilograms', () => {
  expect(imperial.bodyMass.toSi(176)).toBeCloseTo(79.832, 3);
});
