import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS, NEUTRAL_AVATAR_COLOR, RADIUS } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface AvatarProps {
  name: string;
  /** An index in `AVATAR_COLORS`; any other value gives grey. */
  colorIndex: number;
  size?: number;
}

/** Decorative: the name must be given beside it, or by the control that contains it. */
export function Avatar({ name, colorIndex, size = 40 }: AvatarProps): ReactNode {
  const [initial] = name.trim().normalize().toUpperCase();
  const backgroundColor = AVATAR_COLORS[colorIndex] ?? NEUTRAL_AVATAR_COLOR;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initial ? (
        <Text
          weight="semibold"
          color="onOverlay"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.55} color="onOverlay" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
