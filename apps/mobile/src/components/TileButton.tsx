import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { DISABLED_STYLE, Touchable } from './Touchable';

interface TileButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tonal button with its icon above its label. */
export function TileButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  style,
}: TileButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && DISABLED_STYLE, style]}
    >
      <Icon icon={icon} color="primary" />
      <Text
        variant="small"
        weight="semibold"
        color="primary"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 62,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryContainer,
  },
}));
