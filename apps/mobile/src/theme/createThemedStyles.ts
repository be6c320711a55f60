import { memoize } from 'es-toolkit';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for styles that depend on the theme. `buildStyles` runs once per colour scheme. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize(buildStyles);
  return function useStyles(): Styles {
    return getStyles(useTheme().colors);
  };
}
