import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'primaryText',
  'dangerText',
  'speed',
  'forceText',
  'power',
];
const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...TEXT_COLORS.flatMap((foreground) =>
    ['background', 'surface', 'inset'].map((background) => ({ foreground, background })),
  ),
  { foreground: 'secondaryText', background: 'primaryTint' },
  { foreground: 'onFill', background: 'primaryFill' },
  { foreground: 'onFill', background: 'dangerFill' },
];

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('keeps a text contrast of 4.5:1 in %s mode', (_scheme, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(lowContrastPairs).toEqual([]);
});
