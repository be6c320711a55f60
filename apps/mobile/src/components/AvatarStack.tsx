import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, useTheme } from '../theme';
import { Avatar, type AvatarProps } from './Avatar';
import { Text } from './Text';

const MAX_VISIBLE_AVATARS = 3;
const AVATAR_SIZE = 28;
const OVERLAP = 8;

interface AvatarStackProps {
  avatars: readonly Omit<AvatarProps, 'size'>[];
  /** The colour behind the stack, which outlines each avatar. */
  backgroundColor?: ColorName;
}

export function AvatarStack({ avatars, backgroundColor = 'surface' }: AvatarStackProps): ReactNode {
  const { colors } = useTheme();
  const overflowCount = avatars.length - MAX_VISIBLE_AVATARS;
  return (
    <View aria-hidden style={styles.stack}>
      {avatars.slice(0, MAX_VISIBLE_AVATARS).map((avatar, index) => (
        <View
          key={avatar.colorIndex}
          style={[
            styles.outline,
            index > 0 && styles.overlapping,
            { backgroundColor: colors[backgroundColor] },
          ]}
        >
          <Avatar {...avatar} size={AVATAR_SIZE} />
        </View>
      ))}
      {overflowCount > 0 && (
        <Text variant="small" weight="semibold" color="textSecondary" allowFontScaling={false}>
          {`+${overflowCount}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  outline: { padding: 2, borderRadius: RADIUS.pill },
  overlapping: { marginLeft: -OVERLAP },
});
