export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = { badge: 8, input: 13, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  low: '0 1px 3px rgba(0, 0, 0, 0.18)',
  high: '0 6px 18px rgba(0, 0, 0, 0.2)',
} as const;
