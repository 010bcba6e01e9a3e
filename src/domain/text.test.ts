import { createSearchKey, formatCount, getInitials, joinDetails, normalizeName } from './text';

it('collapses whitespace and control characters in a name', () => {
  expect(normalizeName(' Amara\u0000\n Okafor\u00A0')).toBe('Amara Okafor');
});

it('removes a lone surrogate and keeps an emoji', () => {
  expect(normalizeName('Mei \uD83C🏃')).toBe('Mei 🏃');
});

it('creates a search key without case or accents', () => {
  expect(createSearchKey('Søren ÉLAN')).toBe('soren elan');
});

it.each([
  ['Amara Okafor', 'AO'],
  ['pelé', 'P'],
  ['Ana de la Cruz', 'AC'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [1, '1 rep'],
  [1200, '1,200 reps'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'rep')).toBe(expected);
});

it('skips absent details', () => {
  expect(joinDetails(['64 kg', null, false, 'U18'])).toBe('64 kg · U18');
});
