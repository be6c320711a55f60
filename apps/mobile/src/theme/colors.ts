const LIGHT_COLORS = {
  background: '#F7F6F2',
  surface: '#FFFFFF',
  text: '#16211D',
  textSecondary: '#58645E',
  border: '#E5E4DD',
  outline: '#868F8A',
  primary: '#0F5C4A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F0EA',
  /** The second series of a chart. */
  accent: '#EEC069',
  star: '#C77D0A',
  scoreHigh: '#0F7A5A',
  scoreMedium: '#9C6200',
  scoreLow: '#B5442E',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE9E6',
  warning: '#7A4F00',
  warningContainer: '#FCF0D6',
  segmentTrack: '#E5E4DD',
  surfaceRaised: '#FFFFFF',
  inverseSurface: '#16211D',
  onInverseSurface: '#EEF2EF',
  /** Opaque enough to keep `onOverlay` text at a contrast of 4.5 over a white photo. */
  overlay: 'rgba(22, 33, 29, 0.78)',
  onOverlay: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0F1412',
  surface: '#1A211E',
  text: '#EEF2EF',
  textSecondary: '#A3B0A9',
  border: '#2C3531',
  outline: '#6F7C76',
  primary: '#6FD3B3',
  onPrimary: '#06281F',
  primaryContainer: '#183A31',
  accent: '#B9822A',
  star: '#F0B44C',
  scoreHigh: '#6FD3B3',
  scoreMedium: '#F0B44C',
  scoreLow: '#F2917C',
  error: '#F5A097',
  onError: '#3B0906',
  errorContainer: '#3F1F1B',
  warning: '#F3CB7E',
  warningContainer: '#3A2E14',
  segmentTrack: '#222A26',
  surfaceRaised: '#3C4742',
  inverseSurface: '#EEF2EF',
  onInverseSurface: '#16211D',
  overlay: LIGHT_COLORS.overlay,
  onOverlay: LIGHT_COLORS.onOverlay,
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

const MIN_HIGH_SCORE = 75;
const MIN_MEDIUM_SCORE = 50;

export function getScoreColorName(score: number | null): ColorName {
  if (score === null) return 'textSecondary';
  if (score >= MIN_HIGH_SCORE) return 'scoreHigh';
  return score >= MIN_MEDIUM_SCORE ? 'scoreMedium' : 'scoreLow';
}
