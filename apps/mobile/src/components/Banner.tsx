import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Buttons below the text, for a banner without `onPress`. */
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  description,
  tone = 'success',
  onPress,
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon icon={icon} color={foreground} />
      <View style={styles.texts}>
        <Text variant="label" weight={description ? 'semibold' : 'medium'} color={foreground}>
          {title}
        </Text>
        {description ? (
          <Text variant="label" weight="regular" color={foreground}>
            {description}
          </Text>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={[bannerStyle, children ? styles.topAligned : null]}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon icon={ChevronRight} size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
});
