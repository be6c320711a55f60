import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme';

interface ChipRowProps {
  /** Names the choice for screen readers, when the chips are selectable. */
  label?: string;
  children: ReactNode;
}

/** Scrolls to the screen's edges, so its parent must have the screen margin as padding. */
export function ChipRow({ label, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role={label ? 'radiogroup' : undefined}
      accessibilityLabel={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
