import { formatDay, formatElapsedTime } from './dates';

const now = new Date(2027, 0, 8, 0, 30).getTime();

it.each([
  [new Date(2027, 0, 8, 0, 1), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), 'Tue 5 Jan'],
  [new Date(2026, 11, 29), 'Tue 29 Dec 2026'],
])('formats the local day of %s as "%s"', (date, expected) => {
  expect(formatDay(date.toISOString(), now)).toBe(expected);
});

it.each([
  [-5000, '0:00'],
  [168_900, '2:48'],
  [3_768_000, '1:02:48'],
])('formats %d ms as %s', (durationMillis, expected) => {
  expect(formatElapsedTime(durationMillis)).toBe(expected);
});
