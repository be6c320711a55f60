import type { LocalPhoto } from '../database/localRecords';
import type { PhotoFiles } from '../services/PhotoFiles';
import type { NotebookStore } from './NotebookStore';

/** Returns the corrected record, or null when `photo` needs no correction. */
function correctPhoto(photo: LocalPhoto, storedPaths: ReadonlySet<string>): LocalPhoto | null {
  const { uploadState, localUri, thumbnailUri } = photo;
  // The app was killed during the upload.
  if (uploadState === 'uploading') return { ...photo, uploadState: 'queued' };
  if (uploadState !== 'done') return null;

  // A phone's backup can restore the database without the files, which must be downloaded again.
  const isMissing = (path: string | null): boolean => path !== null && !storedPaths.has(path);
  if (!isMissing(localUri) && !isMissing(thumbnailUri)) return null;
  return {
    ...photo,
    localUri: isMissing(localUri) ? null : localUri,
    thumbnailUri: isMissing(thumbnailUri) ? null : thumbnailUri,
  };
}

/** Makes the photo records and the files agree. Call it at launch, before any import or transfer. */
export async function reconcilePhotoFiles(
  notebook: NotebookStore,
  photoFiles: PhotoFiles,
): Promise<void> {
  const storedPaths = new Set(await photoFiles.listPaths());
  notebook.deleteOrphanedFiles([...storedPaths]);
  for (const search of notebook.searches) {
    const photos = search.photos.all.flatMap((photo) => correctPhoto(photo, storedPaths) ?? []);
    if (photos.length > 0) notebook.writer.commitWrites(search.id, [{ changes: { photos } }]);
  }
}
