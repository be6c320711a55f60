import type { Visit } from '@property-visit-notes/domain';

import type { PhotoFiles } from '../services/PhotoFiles';
import type { PhotoTransferStore } from '../stores/PhotoTransferStore';
import type { SearchStore } from '../stores/SearchStore';
import { listPhotosCoverFirst } from './listPhotosCoverFirst';

// About 200 dots per inch at the printed sizes.
const COVER_EDGE_PX = 1400;
const GALLERY_EDGE_PX = 800;

export interface ReportPhotos {
  /** Starts with the cover. iOS prints no image that is referenced by a file URI. */
  images: { dataUri: string; aspectRatio: number }[];
  /** The photos that are not on this phone, or cannot be read. */
  missingCount: number;
}

interface PhotoSources {
  photoFiles: PhotoFiles;
  photoTransfers: PhotoTransferStore;
}

/** Uses a photo's thumbnail when its full file cannot be downloaded. */
export async function loadReportPhotos(
  search: SearchStore,
  visit: Visit,
  { photoFiles, photoTransfers }: PhotoSources,
  signal: AbortSignal,
): Promise<ReportPhotos> {
  await Promise.all(
    search.photos.listPhotos(visit.id).map((photo) => photoTransfers.downloadFullPhoto(photo)),
  );

  const photos = listPhotosCoverFirst(search, visit);
  const images: ReportPhotos['images'] = [];
  // One at a time, because each photo is decoded in full.
  for (const { localUri, thumbnailUri, width, height } of photos) {
    if (signal.aborted) break;
    const path = localUri ?? thumbnailUri;
    const maxEdgePx = images.length === 0 ? COVER_EDGE_PX : GALLERY_EDGE_PX;
    const dataUri = path && (await photoFiles.readAsDataUri(path, maxEdgePx).catch(() => null));
    if (dataUri) images.push({ dataUri, aspectRatio: width / height });
  }
  return { images, missingCount: photos.length - images.length };
}
