import { useLingui } from '@lingui/react/macro';
import { MAX_PHOTOS_PER_VISIT } from '@property-visit-notes/domain';
import { useSelector } from '@tanstack/react-form';
import { without } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text, TileButton } from '../../components';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { PhotoAccessSheet } from '../shared/PhotoAccessSheet';
import { PhotoAdditionProgress } from '../shared/PhotoAdditionProgress';
import { usePhotoAddition } from '../shared/usePhotoAddition';
import type { EditorSession } from './EditorSession';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile, TILE_HEIGHT } from './PhotoTile';
import type { VisitForm } from './VisitForm';

/** More photos than this run past the screen's edge, so their count is written out. */
const MAX_VISIBLE_PHOTO_COUNT = 2;

export const PhotoStrip = observer(function PhotoStrip({
  session,
  form,
}: {
  session: EditorSession;
  form: VisitForm;
}): ReactNode {
  const { t } = useLingui();
  const { search, visitId, photos } = session;
  const photoAddition = usePhotoAddition(
    { searchId: search.id, visitId, isDraft: true },
    (isAdding) => session.setAddingPhotos(isAdding),
  );
  const coverPhotoId = useSelector(form.store, ({ values }) => values.coverPhotoId);
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);

  const photoCount = photos.length;
  const coverPhoto = photos.find(({ id }) => id === coverPhotoId) ?? photos[0];
  // Newest first after the cover, so that a photo just taken shows beside the buttons.
  const orderedPhotos = coverPhoto ? [coverPhoto, ...without(photos, coverPhoto).reverse()] : [];

  function removePhoto(photoId: string): void {
    session.removePhoto(photoId);
    if (photoId === coverPhotoId) form.setFieldValue('coverPhotoId', null);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        <TileButton
          icon={Camera}
          label={t`Take photo`}
          isDisabled={photoAddition.isAdding}
          onPress={() => photoAddition.addPhotos('camera')}
          style={styles.button}
        />
        <TileButton
          icon={Images}
          label={t`Gallery`}
          isDisabled={photoAddition.isAdding}
          onPress={() => photoAddition.addPhotos('gallery')}
          style={styles.button}
        />
        {orderedPhotos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={photos.indexOf(photo) + 1}
            isCover={photo === coverPhoto}
            onPress={() => setSelectedPhotoId(photo.id)}
          />
        ))}
      </ScrollView>
      <PhotoAdditionProgress photoAddition={photoAddition} />
      {photoCount > MAX_VISIBLE_PHOTO_COUNT && !photoAddition.isAdding && (
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.count}
        >{t`${photoCount} photos, ${MAX_PHOTOS_PER_VISIT} at most`}</Text>
      )}
      <PhotoAccessSheet photoAddition={photoAddition} />
      <PhotoMenu
        search={search}
        photo={photos.find(({ id }) => id === selectedPhotoId)}
        isCover={selectedPhotoId === coverPhoto?.id}
        onClose={() => setSelectedPhotoId(null)}
        onSetCover={(photoId) => form.setFieldValue('coverPhotoId', photoId)}
        onRemove={removePhoto}
      />
    </>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  tiles: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  button: { flexGrow: 1, width: 78, minHeight: TILE_HEIGHT },
  count: { marginTop: -SPACING.sm },
});
