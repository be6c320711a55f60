import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      gap="xs"
      style={[
        styles.badge,
        tone === 'overlay' && styles.pill,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="small" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  pill: { paddingHorizontal: 10, borderRadius: RADIUS.card },
  label: { flexShrink: 1 },
});
