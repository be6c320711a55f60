import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** An avatar, a thumbnail or an `IconTile`. */
  leading?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Trailing controls. They replace the chevron and stay outside the row's own touch target. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  isDestructive = false,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const hasChevron = onPress !== undefined && !isDestructive && !children;
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.text}>
          <Text weight={leading ? 'semibold' : 'medium'} color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" style={styles.text}>
            {value}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="outline" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { maxWidth: '100%' },
});
