export const BRAND_COLORS = { violet: '#7C3AED', gold: '#FBBF24', white: '#FFFFFF' };

export const LIGHT_COLORS = {
  background: '#F8F6FF',
  surface: '#FFFFFF',
  inset: '#F3F1FA',
  border: '#E5E7EB',
  controlBorder: '#8B8F99',
  shadow: 'rgba(76, 29, 149, 0.06)',
  scrim: 'rgba(20, 12, 40, 0.5)',
  text: '#1A1A1A',
  secondaryText: '#666666',
  onFill: BRAND_COLORS.white,
  primaryFill: BRAND_COLORS.violet,
  primaryText: '#6D28D9',
  primaryTint: '#EDE2FF',
  primaryAccent: '#A78BFA',
  successText: '#047857',
  successTint: '#D1FAE5',
  warningText: '#92400E',
  warningTint: '#FEF3C7',
  dangerFill: '#DC2626',
  dangerText: '#B91C1C',
  dangerTint: '#FEE2E2',
  trophy: '#FCD34D',
  speed: '#7C3AED',
  force: '#D97706',
  /** The force series' colour, dark enough for text. */
  forceText: '#AB4E08',
  power: '#0E7490',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#151718',
  surface: '#202226',
  inset: '#2B2D33',
  border: '#34373D',
  controlBorder: '#7A7F89',
  shadow: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F5F5F7',
  secondaryText: '#A8ADB5',
  onFill: BRAND_COLORS.white,
  primaryFill: BRAND_COLORS.violet,
  primaryText: '#C4B0FF',
  primaryTint: '#33285A',
  primaryAccent: '#A78BFA',
  successText: '#5EE0A8',
  successTint: '#123B2E',
  warningText: '#FCD34D',
  warningTint: '#43340D',
  dangerFill: '#DC2626',
  dangerText: '#FCA5A5',
  dangerTint: '#4A1D1D',
  trophy: '#FCD34D',
  speed: '#A78BFA',
  force: '#FBBF24',
  forceText: '#FBBF24',
  power: '#4CC9E6',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'inset' },
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  success: { foreground: 'successText', background: 'successTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  danger: { foreground: 'dangerText', background: 'dangerTint' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
