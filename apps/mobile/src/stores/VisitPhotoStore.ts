import type { Visit } from '@property-visit-notes/domain';
import { groupBy, sortBy } from 'es-toolkit';

import { type ImportedPhoto, isPhotoUnsent, type LocalPhoto } from '../database/localRecords';
import type { LocalWrite } from './LocalWriter';
import { createShallowMap } from './observables';
import type { SearchContext } from './SearchContext';

const NO_PHOTOS: readonly LocalPhoto[] = [];

/** Holds one observable per visit, so an upload's progress re-renders that visit only. */
export class VisitPhotoStore {
  /** The photos whose only file is on this phone. */
  readonly unsentById = createShallowMap<LocalPhoto>();
  private readonly photosByVisitId = createShallowMap<readonly LocalPhoto[]>();

  constructor(private readonly context: SearchContext) {}

  get all(): LocalPhoto[] {
    return [...this.photosByVisitId.values()].flat();
  }

  /** Oldest first. */
  listPhotos(visitId: string): readonly LocalPhoto[] {
    return this.photosByVisitId.get(visitId) ?? NO_PHOTOS;
  }

  /** Returns the photo named by `coverPhotoId`, or else the first one. */
  getCoverPhoto(visit: Pick<Visit, 'id' | 'coverPhotoId'>): LocalPhoto | undefined {
    const photos = this.listPhotos(visit.id);
    return photos.find(({ id }) => id === visit.coverPhotoId) ?? photos[0];
  }

  addPhoto(visitId: string, importedPhoto: ImportedPhoto): void {
    this.context.commitWrites([this.buildCreationWrite(visitId, importedPhoto)]);
  }

  deletePhoto(visitId: string, photoId: string): void {
    this.context.commitWrites([this.buildDeletionWrite(visitId, photoId)]);
  }

  buildCreationWrite(visitId: string, importedPhoto: ImportedPhoto): LocalWrite {
    const photo: LocalPhoto = {
      ...importedPhoto,
      searchId: this.context.searchId,
      visitId,
      createdBy: this.context.device.userId,
      remoteKey: null,
      thumbnailUri: null,
      uploadState: 'queued',
      failedUploadCount: 0,
      updatedAt: 0,
    };
    return {
      changes: { photos: [photo] },
      edit: { operation: 'create', recordType: 'photo', recordId: photo.id, visitId },
    };
  }

  buildDeletionWrite(visitId: string, photoId: string): LocalWrite {
    const deletion = { recordType: 'photo', recordId: photoId } as const;
    return {
      changes: { deletions: [deletion] },
      edit: { operation: 'delete', ...deletion, visitId },
    };
  }

  applyPhotos(photos: readonly LocalPhoto[]): void {
    for (const photo of photos) {
      if (isPhotoUnsent(photo)) this.unsentById.set(photo.id, photo);
      else this.unsentById.delete(photo.id);
    }
    for (const [visitId, changedPhotos] of Object.entries(
      groupBy(photos, (photo) => photo.visitId),
    )) {
      const otherPhotos = this.listPhotos(visitId).filter(
        (photo) => !changedPhotos.some(({ id }) => id === photo.id),
      );
      this.photosByVisitId.set(
        visitId,
        sortBy([...otherPhotos, ...changedPhotos], ['takenAt', 'id']),
      );
    }
  }

  removePhoto(photoId: string): void {
    const photo = this.all.find(({ id }) => id === photoId);
    if (!photo) return;
    this.unsentById.delete(photoId);
    const otherPhotos = this.listPhotos(photo.visitId).filter(({ id }) => id !== photoId);
    this.photosByVisitId.set(photo.visitId, otherPhotos);
  }

  removeVisit(visitId: string): void {
    for (const { id } of this.listPhotos(visitId)) this.unsentById.delete(id);
    this.photosByVisitId.delete(visitId);
  }
}
