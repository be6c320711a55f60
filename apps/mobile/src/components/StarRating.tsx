import { useLingui } from '@lingui/react/macro';
import { MAX_STARS } from '@property-visit-notes/domain';
import { selectionAsync } from 'expo-haptics';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getStarCountLabel, getStarsLabel } from '../i18n/labels';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Adjustable } from './Adjustable';
import { Icon } from './Icon';
import { Row } from './Row';
import { STAR_VALUES, StarIcon } from './Stars';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StarRatingProps {
  /** The criterion's name. */
  label: string;
  /** 0 is a rating; null is unrated. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** Tapping the chosen value again clears it. For screen readers, unrated is the step below 0. */
export function StarRating({ label, value, onChange }: StarRatingProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();

  function changeValue(newValue: number | null): void {
    if (newValue === value) return;
    void selectionAsync();
    onChange(newValue);
  }

  function stepValue(step: number): void {
    const newValue = Math.min((value ?? -1) + step, MAX_STARS);
    changeValue(newValue < 0 ? null : newValue);
  }

  return (
    <Adjustable label={label} valueText={t(getStarCountLabel(value))} onStep={stepValue}>
      <Row>
        <Text weight="semibold" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.valueLabel}>
          {t(getStarsLabel(value))}
        </Text>
      </Row>
      <View style={styles.choices}>
        {[0, ...STAR_VALUES].map((stars) => (
          <Touchable
            key={stars}
            role={undefined}
            accessible={false}
            importantForAccessibility="no"
            aria-label={t(getStarCountLabel(stars))}
            onPress={() => changeValue(stars === value ? null : stars)}
            style={stars === 0 ? styles.zeroTarget : styles.starTarget}
          >
            {stars === 0 ? (
              <View style={[styles.zero, value === 0 && styles.selectedZero]}>
                <Icon icon={StarOff} size={18} color={value === 0 ? 'onPrimary' : 'text'} />
              </View>
            ) : (
              <StarIcon size={36} isFilled={stars <= (value ?? 0)} />
            )}
          </Touchable>
        ))}
      </View>
    </Adjustable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { flex: 1 },
  // As wide as the longest label, so that a tap does not change how the criterion's name wraps.
  valueLabel: { minWidth: 76 },
  // The negative margin fits six touch targets in a card on a 320 pt screen.
  choices: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -5,
    marginTop: 2,
    marginBottom: -SPACING.xs,
  },
  zeroTarget: {
    flexGrow: 0.2,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
  },
  starTarget: { alignItems: 'center', justifyContent: 'center' },
  zero: { padding: 9, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.border },
  selectedZero: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
