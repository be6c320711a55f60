import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Touchable } from '../../components';
import type { ImportedPhoto, LocalPhoto } from '../../database/localRecords';
import { RADIUS, SPACING } from '../../theme';
import { PhotoUploadBadge } from '../shared/PhotoUploadBadge';
import { VisitPhoto } from '../shared/VisitPhoto';

export const TILE_HEIGHT = 84;
const TILE_WIDTH = 112;

interface PhotoTileProps {
  photo: LocalPhoto | ImportedPhoto;
  photoNumber: number;
  isCover: boolean;
  onPress: () => void;
}

export function PhotoTile({ photo, photoNumber, isCover, onPress }: PhotoTileProps): ReactNode {
  const { t } = useLingui();
  // The tile grows with the text of its badges.
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const size = { width: TILE_WIDTH * scale, height: TILE_HEIGHT * scale };

  return (
    <View>
      <Touchable
        aria-label={isCover ? t`Photo ${photoNumber}, cover` : t`Photo ${photoNumber}`}
        onPress={() => onPress()}
      >
        <VisitPhoto photo={photo} style={[styles.photo, size]}>
          {isCover && <Badge tone="overlay" label={t`Cover`} style={styles.coverBadge} />}
        </VisitPhoto>
      </Touchable>
      <PhotoUploadBadge isCompact photo={photo} style={styles.uploadBadge} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.button },
  coverBadge: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  uploadBadge: { position: 'absolute', bottom: SPACING.xs, left: SPACING.xs },
});
