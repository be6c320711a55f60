import type { ColorName } from '../theme';

/** Foreground and background pairs with a contrast of at least 4.5 in both themes. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'border' },
  success: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  overlay: { foreground: 'onOverlay', background: 'overlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
