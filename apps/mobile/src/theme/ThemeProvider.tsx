import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS_BY_SCHEME.light },
  dark: { colorScheme: 'dark', colors: COLORS_BY_SCHEME.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
