import { compact } from 'es-toolkit';
import House from 'lucide-react-native/icons/house';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SearchStore } from '../../stores/SearchStore';
import { VisitPhoto } from '../shared/VisitPhoto';

const MAX_PHOTO_COUNT = 3;
const PHOTO_GAP = 2;

/** The cover photos of the user's highest-scored visits. */
export const PhotoCollage = observer(function PhotoCollage({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const [mainPhoto, ...sidePhotos] = compact(
    search.ownProfile.rankedVisits.map(({ visit }) => search.photos.getCoverPhoto(visit)),
  ).slice(0, MAX_PHOTO_COUNT);

  return (
    <View style={[styles.collage, !mainPhoto && styles.collageWithoutPhoto]}>
      <VisitPhoto photo={mainPhoto} placeholderIcon={House} style={styles.mainPhoto} />
      {sidePhotos.length > 0 && (
        <View style={styles.sideColumn}>
          {sidePhotos.map((photo) => (
            <VisitPhoto key={photo.id} photo={photo} style={styles.sidePhoto} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  collage: { height: 150, flexDirection: 'row', gap: PHOTO_GAP },
  collageWithoutPhoto: { height: 96 },
  mainPhoto: { flex: 2 },
  sideColumn: { flex: 1, gap: PHOTO_GAP },
  sidePhoto: { flex: 1 },
});
