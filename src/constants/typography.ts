import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` for loaded fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 1.3;
/** The system's font scale enlarges text up to this size. Headings and results are larger already. */
export const MAX_ENLARGED_FONT_SIZE = 21;

const { regular, semibold, bold, extrabold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  cardTitle: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  display: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  prescription: { fontFamily: extrabold, fontSize: 56, lineHeight: 66 },
  result: { fontFamily: extrabold, fontSize: 72, lineHeight: 82 },
  largeResult: { fontFamily: extrabold, fontSize: 88, lineHeight: 100 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
