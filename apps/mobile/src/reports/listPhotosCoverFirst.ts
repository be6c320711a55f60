import type { Visit } from '@property-visit-notes/domain';

import type { LocalPhoto } from '../database/localRecords';
import type { SearchStore } from '../stores/SearchStore';

export function listPhotosCoverFirst({ photos }: SearchStore, visit: Visit): LocalPhoto[] {
  const cover = photos.getCoverPhoto(visit);
  return cover ? [cover, ...photos.listPhotos(visit.id).filter((photo) => photo !== cover)] : [];
}
