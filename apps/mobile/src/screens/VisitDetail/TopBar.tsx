import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, StatusBarScrim, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.xs;
const FADE_DISTANCE = 40;

interface TopBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  photoHeight: number;
  /** The trailing buttons. */
  children: ReactNode;
}

/** Floats over the photo, and becomes an opaque header as the photo scrolls out of view. */
export function TopBar({ title, scrollOffset, photoHeight, children }: TopBarProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  const height = topInset + BAR_HEIGHT;
  const opaqueOffset = photoHeight - height;
  const backdropColors = { backgroundColor: colors.background, borderColor: colors.border };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueOffset - FADE_DISTANCE, opaqueOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={[styles.bar, { height, paddingTop: topInset }]}>
      <StatusBarScrim />
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropColors, fadeStyle]}
      />
      <IconButton
        variant="overPhoto"
        icon={ChevronLeft}
        label={t`Back`}
        onPress={navigation.goBack}
      />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <Text variant="header" numberOfLines={1}>
          {title}
        </Text>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  backdrop: { borderBottomWidth: 1, pointerEvents: 'none' },
  title: { flex: 1, paddingLeft: SPACING.xs, pointerEvents: 'none' },
});
