import type { Visit } from '@property-visit-notes/domain';
import House from 'lucide-react-native/icons/house';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { PhotoProps } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { VisitPhoto } from './VisitPhoto';

interface VisitCoverProps extends Pick<PhotoProps, 'style' | 'children'> {
  search: SearchStore;
  visit: Pick<Visit, 'id' | 'coverPhotoId'>;
}

export const VisitCover = observer(function VisitCover({
  search,
  visit,
  ...photoProps
}: VisitCoverProps): ReactNode {
  return (
    <VisitPhoto
      photo={search.photos.getCoverPhoto(visit)}
      placeholderIcon={House}
      {...photoProps}
    />
  );
});
