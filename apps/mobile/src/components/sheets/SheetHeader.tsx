import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { Tone } from '../tones';

export interface SheetHeaderProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function SheetHeader({ title, description, icon, tone }: SheetHeaderProps): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {description ? <Text color="textSecondary">{description}</Text> : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.sm } });
