import { useLingui } from '@lingui/react/macro';
import { groupBy } from 'es-toolkit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, ListGroup, ListRow } from '../../components';
import type { LocalPhoto } from '../../database/localRecords';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { RADIUS } from '../../theme';
import { SectionHeading } from '../shared/SectionHeading';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitPhoto } from '../shared/VisitPhoto';
import { getPhotoCountLabel } from './getPhotoCountLabel';
import { listFailedPhotos } from './listFailedPhotos';

export const FailedPhotos = observer(function FailedPhotos(): ReactNode {
  const { t } = useLingui();
  const { notebook, sync } = useStores();
  const openVisit = useOpenVisit();
  const save = useSave();
  const visits = notebook.searches.flatMap((search) =>
    Object.entries(groupBy(listFailedPhotos(search), ({ visitId }) => visitId)).map(
      ([id, photos]) => ({
        id,
        searchId: search.id,
        addressLabel: search.visits.byId.get(id)?.addressLabel ?? '',
        photos,
      }),
    ),
  );
  if (visits.length === 0) return null;

  function retryUploads(photos: LocalPhoto[]): void {
    for (const photo of photos) sync.photos.retryUpload(photo);
  }

  return (
    <>
      <SectionHeading title={t`Photos not uploaded`} />
      <ListGroup>
        {visits.map(({ id, searchId, addressLabel, photos }) => (
          <ListRow
            key={`${searchId}/${id}`}
            leading={<VisitPhoto photo={photos[0]} style={styles.thumbnail} />}
            title={addressLabel}
            subtitle={t(getPhotoCountLabel(photos.length))}
            onPress={() => openVisit({ id, searchId })}
          >
            <IconButton
              icon={RotateCw}
              color="primary"
              label={t`Retry the photos of ${addressLabel}`}
              onPress={() => save(() => retryUploads(photos))}
            />
          </ListRow>
        ))}
      </ListGroup>
    </>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: RADIUS.input },
});
