import { parseDecimal } from './parseDecimal';

it.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 80 ', 80],
  ['80.', 80],
  [',5', 0.5],
  ['−2', -2],
  ['８０', 80],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', 'abc', '65kg', '1,234.5', '1e3', '0x10', 'Infinity', '6 5'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
