import { useLingui } from '@lingui/react/macro';
import { MAX_STARS } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStarCountLabel } from '../i18n/labels';
import { useTheme } from '../theme';

export const STAR_VALUES = range(1, MAX_STARS + 1);

interface StarIconProps {
  size: number;
  isFilled?: boolean;
}

export function StarIcon({ size, isFilled = true }: StarIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.star : colors.outline}
      fill={isFilled ? colors.star : 'none'}
    />
  );
}

interface StarsProps {
  value: number | null;
  size?: number;
}

/** A read-only rating. */
export function Stars({ value, size = 16 }: StarsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible role="img" aria-label={t(getStarCountLabel(value))} style={styles.row}>
      {STAR_VALUES.map((stars) => (
        <StarIcon key={stars} size={size} isFilled={stars <= (value ?? 0)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 1 } });
