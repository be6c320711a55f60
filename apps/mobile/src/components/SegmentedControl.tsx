import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../theme';
import type { Option } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const MAX_EQUAL_WIDTH_SEGMENTS = 3;

export interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // With more segments or larger text, each takes its label's width so that no word is broken.
  const hasEqualWidths = options.length * fontScale <= MAX_EQUAL_WIDTH_SEGMENTS;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.input,
    backgroundColor: colors.segmentTrack,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: TRACK_PADDING },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.low },
}));
