export const SPACING = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const RADII = { small: 8, panel: 12, control: 16, card: 24, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

/** For how long a control that has appeared under a finger ignores presses. */
export const PRESS_GUARD_DURATION_MS = 700;
