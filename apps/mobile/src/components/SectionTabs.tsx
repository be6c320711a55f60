import type { ReactNode } from 'react';
import { Platform, ScrollView, type ViewProps } from 'react-native';

import { createThemedStyles, SPACING } from '../theme';
import type { Option } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The largest text size at which four labels fit across a 390 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.4;

// iOS derives no trait from the tab roles. `tabbar` makes VoiceOver read tabs, and crashes Android.
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface SectionTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SectionTabs<Value extends string>({
  options,
  value,
  onChange,
}: SectionTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      {...TAB_LIST_PROPS}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.primary },
}));
