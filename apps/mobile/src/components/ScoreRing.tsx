import { useLingui } from '@lingui/react/macro';
import { MAX_SCORE } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { createThemedStyles, getScoreColorName, RADIUS, useTheme } from '../theme';
import { NO_SCORE_TEXT } from './ScoreText';
import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIMENSIONS = {
  small: { diameter: 44, strokeWidth: 4, fontSize: 16 },
  medium: { diameter: 52, strokeWidth: 4, fontSize: 19 },
  large: { diameter: 62, strokeWidth: 4.5, fontSize: 24 },
  extraLarge: { diameter: 80, strokeWidth: 7, fontSize: 30 },
};
const HALO_WIDTH = 5;
const DASH_COUNT = 14;

interface ScoreRingProps {
  score: number | null;
  isProvisional?: boolean;
  size?: keyof typeof DIMENSIONS;
  /** Adds a margin in the surface colour, for a ring that overlaps a photo. */
  hasHalo?: boolean;
}

export function ScoreRing({
  score,
  isProvisional = false,
  size = 'medium',
  hasHalo = false,
}: ScoreRingProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = useScoreLabel(score, isProvisional);
  const { diameter, strokeWidth, fontSize } = DIMENSIONS[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const dashPeriod = circumference / DASH_COUNT;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, fill: 'none', strokeWidth };

  // withTiming jumps to its target when the system asks for reduced motion.
  const fraction = useDerivedValue(() => withTiming((score ?? 0) / MAX_SCORE));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.disc, getSquare(diameter + (hasHalo ? 2 * HALO_WIDTH : 0))]}
    >
      <View style={styles.ring}>
        <Svg {...getSquare(diameter)}>
          <Circle {...circle} stroke={colors.border} />
          {score !== null && (
            <AnimatedCircle
              {...circle}
              stroke={colors[getScoreColorName(score)]}
              strokeLinecap={isProvisional ? 'butt' : 'round'}
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
          {isProvisional && (
            <Circle
              {...circle}
              stroke={colors.surface}
              strokeWidth={strokeWidth + 1}
              strokeDasharray={[0, dashPeriod * 0.62, dashPeriod * 0.38, 0]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="heading"
        color={score === null ? 'textSecondary' : 'text'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {score ?? NO_SCORE_TEXT}
      </Text>
    </View>
  );
}

/** Returns the score as a screen reader says it. */
export function useScoreLabel(score: number | null, isProvisional: boolean): string {
  const { t } = useLingui();
  if (score === null) return t`No score`;
  return isProvisional ? t`Provisional score ${score} out of 100` : t`Score ${score} out of 100`;
}

function getSquare(size: number): { width: number; height: number } {
  return { width: size, height: size };
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
