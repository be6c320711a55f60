import { invariant } from 'es-toolkit';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../theme';
import { Text } from './Text';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;
/** Clears the tab bar and a screen's bottom bar. */
const BOTTOM_OFFSET = 88;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  invariant(showToast, 'useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string): void => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <WindowOverlay>
          <Toast message={toast.message} />
        </WindowOverlay>
      )}
    </ToastContext>
  );
}

/** iOS presents modal screens above the root view; Android draws them inside it. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

function Toast({ message }: { message: string }): ReactNode {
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
