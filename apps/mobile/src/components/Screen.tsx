import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SCREEN_MARGIN, SPACING } from '../theme';
import { ScrollToViewContext, type ViewInstance } from './useScrollToView';

/** Room below the caret for the rest of its field and a two-line error. */
const FIELD_CLEARANCE = 64;

interface ScreenProps {
  /** Keeps the content below the status bar, on a screen without a navigation header. */
  hasTopInset?: boolean;
  /** When false the children fill the screen without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** Pinned above the content. */
  topBar?: ReactNode;
  /** Pinned below the content, and above the keyboard while it is open. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

export function Screen({
  hasTopInset = false,
  isScrollable = true,
  topBar,
  bottomBar,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const contentInset = { paddingBottom: bottomBar ? 0 : bottomInset };
  const screenInsets = {
    paddingTop: hasTopInset ? insets.top : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const scrollToView = useCallback((view: ViewInstance | null): void => {
    if (!view || !contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - SPACING.md });
    });
  }, []);

  return (
    <ScrollToViewContext value={scrollToView}>
      <View style={[styles.screen, screenInsets]}>
        {topBar ? <View style={styles.topBar}>{topBar}</View> : null}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={(bottomBar ? bottomBarHeight : 0) + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[styles.scrollContainer, contentInset]}
          >
            <View ref={contentRef} collapsable={false} style={styles.scrollContent}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fixedContent, contentInset]}>{children}</View>
        )}
        {bottomBar ? (
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? insets.bottom }}
            style={[styles.bottomBar, { paddingBottom: bottomInset }]}
          >
            <View
              onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
              style={styles.bottomBarContent}
            >
              {bottomBar}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ScrollToViewContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  fixedContent: { flex: 1 },
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  bottomBarContent: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
}));
