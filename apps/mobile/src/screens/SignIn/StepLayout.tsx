import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Screen, Text } from '../../components';
import { SPACING } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';

interface StepLayoutProps {
  icon: LucideIcon;
  title: string;
  description: string;
  children: ReactNode;
}

/** One step of signing in or joining. The native header holds only the back button. */
export function StepLayout({ icon, title, description, children }: StepLayoutProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="" />
      <IconTile icon={icon} size={56} />
      <View style={styles.texts}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.sm, marginVertical: SPACING.xs } });
