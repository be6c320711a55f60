import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { IconTile } from './IconTile';
import { PhotoFan } from './PhotoFan';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  title: string;
  description?: string;
  /** Without an icon, the artwork is the photo fan. */
  icon?: LucideIcon;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  description,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={72} /> : <PhotoFan />}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {description ? (
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  actions: { alignSelf: 'stretch', gap: SPACING.md },
});
