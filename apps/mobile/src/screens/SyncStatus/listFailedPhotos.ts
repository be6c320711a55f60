import type { LocalPhoto } from '../../database/localRecords';
import type { SearchStore } from '../../stores/SearchStore';

export function listFailedPhotos({ photos }: SearchStore): LocalPhoto[] {
  return [...photos.unsentById.values()].filter(({ uploadState }) => uploadState === 'failed');
}
