import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '../../components';
import { useStores } from '../../hooks/useStores';
import type { NotebookStore } from '../../stores/NotebookStore';
import { SectionHeading } from '../shared/SectionHeading';
import { getPhotoCountLabel } from './getPhotoCountLabel';
import { listFailedPhotos } from './listFailedPhotos';

const MAX_LISTED_RECORDS = 10;

interface PendingRecord {
  id: string;
  icon: LucideIcon;
  name: string;
  searchTitle?: string;
}

function listPendingRecords({ searches, queue }: NotebookStore): PendingRecord[] {
  return searches.flatMap(({ id: searchId, record: { title: searchTitle }, criteria, visits }) =>
    [
      { id: searchId, icon: House, name: searchTitle },
      ...visits.all.map(({ id, addressLabel }) => ({
        id,
        icon: MapPin,
        name: addressLabel,
        searchTitle,
      })),
      ...criteria.all.map(({ id, name }) => ({ id, icon: SlidersHorizontal, name, searchTitle })),
    ].filter(({ id }) => queue.isPending(searchId, id)),
  );
}

export const PendingChanges = observer(function PendingChanges(): ReactNode {
  const { t } = useLingui();
  const { notebook, sync } = useStores();
  const pendingRecords = listPendingRecords(notebook);
  // A pending record that is no longer in the notebook was deleted.
  const deletionCount = sync.pendingChangeCount - pendingRecords.length;
  const rejectedIds = new Set(
    sync.rejections.all.map(({ visitId, recordId }) => visitId ?? recordId),
  );
  const records = pendingRecords.filter(({ id }) => !rejectedIds.has(id));
  const unlistedCount = records.length - MAX_LISTED_RECORDS;
  const photoCount = sync.pendingPhotoCount - notebook.searches.flatMap(listFailedPhotos).length;
  if (records.length + deletionCount + photoCount === 0) return null;

  return (
    <>
      <SectionHeading title={t`Waiting to be sent`} />
      <ListGroup>
        {records.slice(0, MAX_LISTED_RECORDS).map(({ id, icon, name, searchTitle }) => (
          <ListRow key={id} icon={icon} title={name} subtitle={searchTitle} />
        ))}
        {unlistedCount > 0 && (
          <ListRow
            icon={Ellipsis}
            title={t`${plural(unlistedCount, { one: '# more change', other: '# more changes' })}`}
          />
        )}
        {deletionCount > 0 && (
          <ListRow
            icon={Trash}
            title={t`${plural(deletionCount, { one: '# deletion', other: '# deletions' })}`}
          />
        )}
        {photoCount > 0 && <ListRow icon={Images} title={t(getPhotoCountLabel(photoCount))} />}
      </ListGroup>
    </>
  );
});
