import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Touchable } from '../../components';
import type { LocalPhoto } from '../../database/localRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '../../theme';
import type { Size } from '../PhotoViewer/zoomGeometry';
import { PhotoPager } from '../shared/PhotoPager';
import { PhotoUploadBadge } from '../shared/PhotoUploadBadge';
import { usePhotoIndex } from '../shared/usePhotoIndex';
import { VisitPhoto } from '../shared/VisitPhoto';

/** How much of the carousel the rounded top of the content covers. */
export const CONTENT_OVERLAP = SPACING.xl;
const ASPECT_RATIO = 3 / 2;
const MAX_PHOTO_HEIGHT = 360;
const PLACEHOLDER_HEIGHT = 160;
/** Keeps the photo from dimming at the start of a swipe. */
const PRESS_FEEDBACK_DELAY_MS = 130;

/** The height includes the status bar, which the carousel extends under. */
export function useCarouselSize(hasPhotos: boolean): Size {
  const insets = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - insets.left - insets.right;
  const photoHeight = Math.min(Math.round(width / ASPECT_RATIO), MAX_PHOTO_HEIGHT);
  return { width, height: insets.top + (hasPhotos ? photoHeight : PLACEHOLDER_HEIGHT) };
}

interface PhotoCarouselProps {
  visit: Visit;
  photos: LocalPhoto[];
  size: Size;
}

export function PhotoCarousel({ visit, photos, size }: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  const [shownIndex, setShownIndex] = usePhotoIndex(photos);
  const shownPhoto = photos[shownIndex];
  const photoCount = photos.length;
  const photoNumber = shownIndex + 1;
  const viewerPath = `/searches/${visit.searchId}/visits/${visit.id}/photos?index=${shownIndex}`;

  if (!shownPhoto) {
    return (
      <View style={[styles.frame, size, { paddingTop: topInset }]}>
        <VisitPhoto photo={undefined} placeholderIcon={House} style={styles.placeholder} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, size]}>
      <Touchable
        unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
        aria-label={t`Open photo ${photoNumber} of ${photoCount}`}
        onPress={() => navigation.push(viewerPath)}
      >
        <PhotoPager
          photos={photos}
          index={shownIndex}
          onIndexChange={setShownIndex}
          size={size}
          renderPhoto={(photo) => <VisitPhoto photo={photo} style={size} />}
        />
      </Touchable>
      <PhotoUploadBadge photo={shownPhoto} style={[styles.overlay, styles.uploadState]} />
      {photoCount > 1 && (
        <Badge
          tone="overlay"
          label={`${photoNumber} / ${photoCount}`}
          style={[styles.overlay, styles.counter]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { backgroundColor: colors.primaryContainer },
  placeholder: { flex: 1 },
  overlay: { position: 'absolute', bottom: CONTENT_OVERLAP + SPACING.md },
  uploadState: { left: SCREEN_MARGIN },
  counter: { right: SCREEN_MARGIN, pointerEvents: 'none' },
}));
