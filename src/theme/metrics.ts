export const SPACING = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const PAGE_MARGIN = SPACING.lg;
export const CORNER_RADIUS = 2;
export const LINE_WIDTH = 1;
export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 52;
/** Keeps a field's error message above the keyboard too. */
export const KEYBOARD_CLEARANCE = 64;

export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.18)';
