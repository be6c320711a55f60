import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../theme';
import { Text } from './Text';

/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 88;

export function Toast({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { paddingBottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Animated.View accessible role="alert" entering={FadeInDown} style={styles.toast}>
          <Text variant="label" color="onInverseSurface">
            {message}
          </Text>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'none',
  },
  toast: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.high,
  },
}));
