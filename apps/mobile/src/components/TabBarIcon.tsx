import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { createThemedStyles, RADIUS, TAB_ICON_SIZE } from '../theme';
import { Icon } from './Icon';

interface TabBarIconProps {
  icon: LucideIcon;
  isFocused: boolean;
}

export function TabBarIcon({ icon, isFocused }: TabBarIconProps): ReactNode {
  const styles = useStyles();
  // The pill is Material's active indicator; iOS only tints the active tab.
  const hasPill = isFocused && Platform.OS !== 'ios';
  return (
    <View style={[styles.container, hasPill && styles.pill]}>
      <Icon icon={icon} size={22} color={isFocused ? 'primary' : 'textSecondary'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { ...TAB_ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
}));
