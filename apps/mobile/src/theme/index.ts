export { type ColorName, getScoreColorName } from './colors';
export { createThemedStyles } from './createThemedStyles';
export * from './metrics';
export * from './navigationOptions';
export * from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export * from './typography';
export { useRefreshControlColors } from './useRefreshControlColors';
