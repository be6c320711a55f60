import type { NativeStackNavigationOptions, Theme as NavigationTheme } from 'expo-router';
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from './typography';

const TAB_BAR_HEIGHT = 60;
export const TAB_ICON_SIZE = { width: 56, height: 30 };

const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colorScheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
      fonts: NAVIGATION_FONTS,
    }),
    [colorScheme, colors],
  );
}

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.header;
  return {
    // The default is the route's name, which would show when a screen fails before setting its own.
    title: '',
    // From iOS 26, a swipe anywhere goes back by default, also on a slider or the photo carousel.
    fullScreenGestureEnabled: false,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.text,
    headerStyle: { backgroundColor: colors.background },
    headerTitleStyle: { fontFamily, fontSize },
    contentStyle: { backgroundColor: colors.background },
  };
}

export function useTabScreenOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 16 },
    tabBarIconStyle: TAB_ICON_SIZE,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: 2,
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      elevation: 0,
    },
  };
}
