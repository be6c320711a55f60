import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Screen, Text } from '../../components';
import { SPACING } from '../../theme';
import { StepHeader } from './StepHeader';

interface StepLayoutProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Returns to the previous step of the same screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** One step of signing in or joining. */
export function StepLayout({
  icon,
  title,
  description,
  onBack,
  children,
}: StepLayoutProps): ReactNode {
  return (
    <Screen>
      <StepHeader onBack={onBack} />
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
