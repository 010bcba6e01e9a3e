export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, chip: 20, sheet: 24, round: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  /** Arm and Stop. */
  machineButton: 64,
  maxDialogWidth: 400,
  maxFormWidth: 560,
  maxColumnWidth: 720,
} as const;

/** The smallest window width of each size class above `compact`. */
export const BREAKPOINTS = { medium: 768, expanded: 1024 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;
