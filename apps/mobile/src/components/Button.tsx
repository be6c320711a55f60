import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { DISABLED_STYLE, Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'primary',
  outline: 'text',
  text: 'primary',
  destructive: 'onError',
  destructiveText: 'error',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && DISABLED_STYLE, style]}
    >
      <View style={[styles.content, isCompact ? styles.compact : styles.regular, styles[variant]]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} size={isCompact ? 16 : 20} color={color} />}
        <Text
          variant={isCompact ? 'label' : 'control'}
          weight="semibold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const TEXT_BUTTON_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 };

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: 38,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: TEXT_BUTTON_STYLE,
  destructive: { backgroundColor: colors.error },
  destructiveText: TEXT_BUTTON_STYLE,
}));
