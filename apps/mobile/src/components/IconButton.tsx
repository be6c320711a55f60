import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type ColorName, createThemedStyles, RADIUS, SHADOWS, useTheme } from '../theme';
import { Icon } from './Icon';
import { DISABLED_STYLE, Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'overPhoto';
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOverPhoto = variant === 'overPhoto';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && DISABLED_STYLE]}
    >
      <View style={isOverPhoto && styles.disc}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} size={isOverPhoto ? 20 : 22} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    padding: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.low,
  },
}));
