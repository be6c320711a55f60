import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createThemedStyles, RADIUS, useTheme } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Read by screen readers. Without it the bar is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  color = 'primary',
  label,
  style,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clamp(Math.round(fraction * 100), 0, 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
