import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme';

export const CLOSE_DURATION_MS = 180;
const OPEN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: CLOSE_DURATION_MS, easing: Easing.in(Easing.quad) };
const MIN_CLOSING_DISTANCE = 80;
const MIN_CLOSING_VELOCITY = 800;

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the sliding panel. A tap on the scrim or a drag of the handle closes it. */
export function SheetPanel({ isOpen, onClose, children }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(isOpen ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING));
  }, [isOpen, openFraction]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragDistance.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isClosing = translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY;
      if (isClosing) scheduleOnRN(onClose);
      // Also after onClose, which may leave the sheet open.
      dragDistance.set(withDelay(isClosing ? CLOSE_DURATION_MS : 0, withTiming(0)));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${100 * (1 - openFraction.get())}%` },
      { translateY: dragDistance.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t`Close this panel`}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
          <View style={styles.handleArea}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleTarget}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  handleArea: { position: 'absolute', top: 0, left: 0, right: 0 },
  handleTarget: { height: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: 10 },
  handle: { width: 38, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
