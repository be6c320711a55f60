import type { ReactNode } from 'react';

import { getScoreColorName, type TextVariant } from '../theme';
import { Text } from './Text';

export const NO_SCORE_TEXT = '–';

interface ScoreTextProps {
  score: number | null;
  variant?: TextVariant;
}

export function ScoreText({ score, variant }: ScoreTextProps): ReactNode {
  return (
    <Text isTabular variant={variant} weight="semibold" color={getScoreColorName(score)}>
      {score ?? NO_SCORE_TEXT}
    </Text>
  );
}
