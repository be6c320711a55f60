import { invariant } from 'es-toolkit';
import { createContext, type ReactNode, use } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { SCREEN_MARGIN, SPACING } from '../../theme';
import type { TableLayout } from './tableLayout';

interface TableContextValue extends TableLayout {
  scrollX: SharedValue<number>;
}

const TableContext = createContext<TableContextValue | null>(null);

export function useTableLayout(): TableContextValue {
  const value = use(TableContext);
  invariant(value, 'useTableLayout requires an enclosing TableScrollView');
  return value;
}

interface TableScrollViewProps {
  layout: TableLayout;
  /** Scrolls away above `header`. */
  intro: ReactNode;
  /** Stays at the top while the rows scroll. */
  header: ReactNode;
  children: ReactNode;
}

/** Scrolls vertically, and also sideways when the table is wider than the screen. */
export function TableScrollView({
  layout,
  intro,
  header,
  children,
}: TableScrollViewProps): ReactNode {
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
  });

  return (
    <TableContext value={{ ...layout, scrollX }}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEnabled={layout.tableWidth > layout.visibleWidth}
        onScroll={handleScroll}
      >
        <ScrollView
          stickyHeaderIndices={[1]}
          style={{ width: layout.tableWidth + 2 * SCREEN_MARGIN }}
          contentContainerStyle={styles.content}
        >
          <PinnedView>{intro}</PinnedView>
          {header}
          {children}
        </ScrollView>
      </Animated.ScrollView>
    </TableContext>
  );
}

interface PinnedViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Stays in view while the table scrolls sideways. It is as wide as the screen's content. */
export function PinnedView({ style, children }: PinnedViewProps): ReactNode {
  const { scrollX, visibleWidth } = useTableLayout();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return (
    <Animated.View style={[{ width: visibleWidth }, style, offsetStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
