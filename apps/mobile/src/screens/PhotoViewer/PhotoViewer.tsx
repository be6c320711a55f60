import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, StatusBarScrim } from '../../components';
import type { LocalPhoto } from '../../database/localRecords';
import { listPhotosCoverFirst } from '../../reports/listPhotosCoverFirst';
import type { SearchStore } from '../../stores/SearchStore';
import { createThemedStyles, SPACING } from '../../theme';
import { PhotoPager } from '../shared/PhotoPager';
import { usePhotoIndex } from '../shared/usePhotoIndex';
import { ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  search: SearchStore;
  visit: Visit;
  initialIndex: number;
}

export const PhotoViewer = observer(function PhotoViewer({
  search,
  visit,
  initialIndex,
}: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const photos = listPhotosCoverFirst(search, visit);
  const [shownIndex, setShownIndex] = usePhotoIndex(photos, initialIndex);
  // A zoom ends when another photo is shown, and when the list changes, which restarts the pager.
  const pageKey = [shownIndex, ...photos.map(({ id }) => id)].join();
  const [zoomedPageKey, setZoomedPageKey] = useState<string | null>(null);
  const isZoomed = zoomedPageKey === pageKey;
  if (zoomedPageKey !== null && !isZoomed) setZoomedPageKey(null);
  const shownPhoto = photos[shownIndex];
  const photoNumber = shownIndex + 1;
  const photoCount = photos.length;
  const safeAreaPadding = {
    paddingTop: insets.top + SPACING.xs,
    paddingBottom: insets.bottom + SPACING.md,
    paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.md,
  };

  function renderPhoto(photo: LocalPhoto, index: number): ReactElement {
    return (
      <ZoomablePhoto
        photo={photo}
        viewport={{ width, height }}
        isZoomed={isZoomed && index === shownIndex}
        onZoomChange={(hasZoom) => setZoomedPageKey(hasZoom ? pageKey : null)}
      />
    );
  }

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {shownPhoto && (
        <View
          accessible
          role="img"
          aria-label={t`Photo ${photoNumber} of ${photoCount}`}
          style={StyleSheet.absoluteFill}
        >
          <PhotoPager
            photos={photos}
            index={shownIndex}
            onIndexChange={setShownIndex}
            size={{ width, height }}
            canSwipe={!isZoomed}
            renderPhoto={renderPhoto}
          />
          <StatusBarScrim />
        </View>
      )}
      <ViewerHeader search={search} photos={photos} index={shownIndex} />
      {shownPhoto ? (
        <ViewerFooter
          search={search}
          photo={shownPhoto}
          index={shownIndex}
          photoCount={photoCount}
          onIndexChange={setShownIndex}
        />
      ) : (
        <EmptyState
          icon={ImageOff}
          title={t`No photos`}
          description={t`Add some from the visit’s page.`}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
}));
