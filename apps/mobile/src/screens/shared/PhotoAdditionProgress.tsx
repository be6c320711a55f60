import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, Text } from '../../components';
import { useTheme } from '../../theme';
import type { PhotoAddition } from './usePhotoAddition';

/** Renders nothing unless photos are being added. */
export function PhotoAdditionProgress({
  photoAddition,
}: {
  photoAddition: PhotoAddition;
}): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  if (!photoAddition.isAdding) return null;

  return (
    <Row>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text aria-live="polite" variant="caption" color="textSecondary">{t`Adding photos…`}</Text>
    </Row>
  );
}
