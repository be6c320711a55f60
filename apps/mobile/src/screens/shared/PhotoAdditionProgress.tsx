import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, Text } from '../../components';
import { useTheme } from '../../theme';
import type { PhotoAddition } from './usePhotoAddition';

/** Renders nothing unless photos are being imported. */
export function PhotoAdditionProgress({
  photoAddition,
}: {
  photoAddition: PhotoAddition;
}): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  if (!photoAddition.progress) return null;

  const { photoNumber, photoCount } = photoAddition.progress;
  return (
    <Row>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text aria-live="polite" variant="caption" color="textSecondary">
        {photoCount > 1 ? t`Adding photo ${photoNumber} of ${photoCount}…` : t`Adding the photo…`}
      </Text>
    </Row>
  );
}
