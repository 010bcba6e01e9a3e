import { createUnits, METRIC_PREFERENCES } from '@/domain/units';
import { createDateAxis, createLinearAxis } from './axes';

const metric = createUnits(METRIC_PREFERENCES);
const speedOptions = { unit: metric.speed, intervalCount: 5 };

function listLabels(axis) {
  return axis.ticks.map((tick) => tick.label);
}

it('extends a linear axis to round values', () => {
  expect(listLabels(createLinearAxis([0, 8.84], speedOptions))).toEqual([
    '0',
    '2',
    '4',
    '6',
    '8',
    '10',
  ]);
});

it('positions round pound labels at their value in kilograms', () => {
  const { load } = createUnits({ ...METRIC_PREFERENCES, massUnit: 'lb' });
  const { ticks } = createLinearAxis([0, 55], { unit: load, intervalCount: 3, hasSymbol: true });
  expect(ticks[2]).toEqual({ label: '100 lb', value: expect.closeTo(45.36) });
});

it.each([[[]], [[0]], [[8]], [[8, 8]]])('gives the values %j a non-empty range', (values) => {
  const { min, max } = createLinearAxis(values, speedOptions);
  expect(max).toBeGreaterThan(min);
});

it.each([
  [[], []],
  [['2027-01-05T10:00'], ['5 Jan']],
  [
    ['2027-01-05T10:00', '2027-01-07T10:00'],
    ['5 Jan', '6 Jan', '7 Jan'],
  ],
  [
    ['2026-10-02T10:00', '2027-01-07T10:00'],
    ['Oct', 'Nov', 'Dec', 'Jan'],
  ],
])('labels the dates %j as %j', (dates, expected) => {
  expect(listLabels(createDateAxis(dates.map(Date.parse)))).toEqual(expected);
});

it('adds the year to the months of a longer span', () => {
  const axis = createDateAxis(['2025-10-02T10:00', '2027-01-07T10:00'].map(Date.parse));
  expect(axis.ticks[0].label).toBe('Oct ’25');
});
