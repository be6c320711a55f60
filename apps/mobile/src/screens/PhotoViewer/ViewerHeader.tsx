import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ConfirmSheet, IconButton, Row } from '../../components';
import type { LocalPhoto } from '../../database/localRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { MIN_TOUCH_SIZE } from '../../theme';

interface ViewerHeaderProps {
  search: SearchStore;
  photos: LocalPhoto[];
  index: number;
}

export const ViewerHeader = observer(function ViewerHeader({
  search,
  photos,
  index,
}: ViewerHeaderProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const save = useSave();
  // Held apart from `index`, which a sync can change while the question is open.
  const [photoToDelete, setPhotoToDelete] = useState<LocalPhoto | null>(null);
  const photo = photos[index];

  function deletePhoto({ visitId, id }: LocalPhoto): void {
    save(() => search.photos.deletePhoto(visitId, id));
    if (search.photos.listPhotos(visitId).length === 0) navigation.goBack();
  }

  return (
    <Row style={styles.header}>
      <IconButton variant="overPhoto" icon={X} label={t`Close`} onPress={navigation.goBack} />
      {photo && <Badge tone="overlay" label={`${index + 1} / ${photos.length}`} />}
      <View style={styles.trailing}>
        {photo && search.canManageRecord(photo) && (
          <IconButton
            variant="overPhoto"
            icon={Trash}
            label={t`Delete photo`}
            onPress={() => setPhotoToDelete(photo)}
          />
        )}
        <ConfirmSheet
          isOpen={photoToDelete !== null}
          onClose={() => setPhotoToDelete(null)}
          icon={Trash}
          title={t`Delete this photo?`}
          description={
            search.members.isShared
              ? t`It will be deleted for every member. This can’t be undone.`
              : t`This can’t be undone.`
          }
          confirmLabel={t`Delete`}
          onConfirm={() => photoToDelete && deletePhoto(photoToDelete)}
        />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
