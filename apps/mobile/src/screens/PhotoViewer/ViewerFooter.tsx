import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton, Row } from '../../components';
import type { LocalPhoto } from '../../database/localRecords';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';
import { PhotoUploadBadge } from '../shared/PhotoUploadBadge';

interface ViewerFooterProps {
  search: SearchStore;
  photo: LocalPhoto;
  /** The cover is at index 0. */
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

export function ViewerFooter({
  search,
  photo,
  index,
  photoCount,
  onIndexChange,
}: ViewerFooterProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const isDownloadPending = photo.localUri === null && photo.remoteKey !== null;
  const setAsCover = (): boolean =>
    save(() => search.visits.updateVisit(photo.visitId, { coverPhotoId: photo.id }));

  return (
    <View style={styles.footer}>
      {isDownloadPending && (
        <Badge tone="overlay" icon={CloudDownload} label={t`Full-size photo not downloaded yet`} />
      )}
      {photo.uploadState !== 'done' && <PhotoUploadBadge photo={photo} />}
      {photoCount > 1 && (
        <Row style={styles.controls}>
          <IconButton
            variant="overPhoto"
            icon={ChevronLeft}
            label={t`Previous photo`}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          {index === 0 ? (
            <Badge tone="overlay" icon={Check} label={t`Cover photo`} style={styles.cover} />
          ) : (
            <Button
              isCompact
              variant="outline"
              label={t`Use as cover`}
              onPress={setAsCover}
              style={styles.cover}
            />
          )}
          <IconButton
            variant="overPhoto"
            icon={ChevronRight}
            label={t`Next photo`}
            isDisabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  controls: { alignSelf: 'stretch', justifyContent: 'space-between', pointerEvents: 'box-none' },
  cover: { flexShrink: 1 },
});
