import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  isPadded?: boolean;
  onPress?: () => void;
  /** Replaces the content of a pressable card for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.sm, padding: SPACING.lg },
}));
