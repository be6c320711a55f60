import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, Text, useAnnouncement } from '../../components';
import type { PhotoImportProgress } from '../../stores/PhotoImporter';
import { useTheme } from '../../theme';
import type { PhotoAddition } from './usePhotoAddition';

/** Renders nothing unless photos are being imported. */
export function PhotoAdditionProgress({
  photoAddition,
}: {
  photoAddition: PhotoAddition;
}): ReactNode {
  return photoAddition.progress && <ProgressRow {...photoAddition.progress} />;
}

function ProgressRow({ photoNumber, photoCount }: PhotoImportProgress): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();

  const progressText =
    photoCount > 1 ? t`Adding photo ${photoNumber} of ${photoCount}…` : t`Adding the photo…`;
  useAnnouncement(progressText);

  return (
    <Row>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="caption" color="textSecondary">
        {progressText}
      </Text>
    </Row>
  );
}
