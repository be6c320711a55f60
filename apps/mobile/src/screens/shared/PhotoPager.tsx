import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { LocalPhoto } from '../../database/localRecords';
import { useStores } from '../../hooks/useStores';

const MOUNTED_PHOTO_COUNT = 3;
const SWIPE_THRESHOLD = 10;
const BACK_GESTURE_WIDTH = 24;

/** Leaves vertical drags, pinches and the swipe back from the left edge to other gestures. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture
    .maxPointers(1)
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .hitSlop({ left: -BACK_GESTURE_WIDTH });
}

interface PhotoPagerProps {
  photos: LocalPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  size: { width: number; height: number };
  canSwipe?: boolean;
  renderPhoto: (photo: LocalPhoto, index: number) => ReactElement;
}

/** Swipes through `photos`, and downloads the full file of the shown one. */
export const PhotoPager = observer(function PhotoPager({
  photos,
  index,
  onIndexChange,
  size,
  canSwipe = true,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const { photos: photoTransfers, lastSyncedAt } = useStores().sync;
  const carouselRef = useRef<CarouselRef>(null);
  const shownPhoto = photos[index];

  // With `lastSyncedAt` as a dependency, each successful sync retries a download that failed.
  useEffect(() => {
    if (shownPhoto) void photoTransfers.downloadFullPhoto(shownPhoto);
  }, [photoTransfers, shownPhoto, lastSyncedAt]);

  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() === index) return;
    carouselRef.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <Carousel
      // A different list restarts the carousel at `index`.
      key={photos.map(({ id }) => id).join()}
      ref={carouselRef}
      data={photos}
      keyExtractor={({ id }) => id}
      defaultIndex={index}
      renderWindowSize={MOUNTED_PHOTO_COUNT}
      scrollEnabled={canSwipe && photos.length > 1}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={onIndexChange}
      renderItem={(slide) => renderPhoto(slide.item, slide.index)}
      style={size}
    />
  );
});
