import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet, type SheetProps, useCloseSheet } from './Sheet';

/** A sheet whose children are `MenuItem`s. */
export function MenuSheet({ children, ...sheetProps }: SheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>{children}</View>
    </Sheet>
  );
}

interface MenuItemProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

export function MenuItem({
  icon,
  label,
  description,
  isDestructive = false,
  onPress,
}: MenuItemProps): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <Touchable onPress={() => closeSheet(onPress)} style={styles.item}>
      <IconTile icon={icon} tone={isDestructive ? 'error' : 'success'} size={40} />
      <View style={styles.texts}>
        <Text variant="control" weight="medium" color={isDestructive ? 'error' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
