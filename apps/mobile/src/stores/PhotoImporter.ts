import { MAX_PHOTOS_PER_VISIT } from '@property-visit-notes/domain';

import type { ImportedPhoto, PhotoTarget, VisitDraft } from '../database/localRecords';
import type { PhotoImportFailure } from '../services/PhotoFiles';
import type { StoreServices } from '../services/StoreServices';
import type { DeviceStore } from './DeviceStore';
import type { NotebookStore } from './NotebookStore';

export type PhotoSource = 'camera' | 'gallery';
export type PhotoAdditionFailure = PhotoImportFailure | 'limitReached';

export type PhotoAdditionResult =
  /** `failures` has one entry for each picked photo that was not added. */
  | { status: 'picked'; addedCount: number; failures: PhotoAdditionFailure[] }
  | { status: 'cancelled' | 'denied' | 'failed' | 'limitReached' };

export interface PhotoImportProgress {
  /** Starts at 1. */
  photoNumber: number;
  photoCount: number;
}

type ProgressListener = (progress: PhotoImportProgress) => void;

/** Takes photos from the camera or the gallery into a visit or a saved draft. */
export class PhotoImporter {
  constructor(
    private readonly services: Pick<
      StoreServices,
      'clock' | 'createId' | 'photoFiles' | 'photoPicker'
    >,
    private readonly device: DeviceStore,
    private readonly notebook: NotebookStore,
  ) {}

  /** `onProgress` is called before each picked photo is imported. */
  async addPhotos(
    target: PhotoTarget,
    source: PhotoSource,
    onProgress?: ProgressListener,
  ): Promise<PhotoAdditionResult> {
    const remainingCount = this.getRemainingCount(target);
    if (remainingCount <= 0) return { status: 'limitReached' };

    const { photoPicker } = this.services;
    this.device.updateState({ pendingPhotoTarget: target });
    try {
      const pickResult = await (source === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickFromGallery(remainingCount));
      return pickResult.status === 'picked'
        ? await this.importPhotos(target, pickResult.uris, onProgress)
        : pickResult;
    } finally {
      this.clearPendingTarget(target);
    }
  }

  /** Adds the photos that were picked while Android had destroyed the app. */
  async recoverPendingPhotos(): Promise<void> {
    const target = this.device.state.pendingPhotoTarget;
    if (!target) return;
    await this.importPhotos(target, await this.services.photoPicker.getPendingUris());
    this.clearPendingTarget(target);
  }

  // One photo at a time: each is decoded at full size, and is safe as soon as it is imported.
  private async importPhotos(
    target: PhotoTarget,
    uris: string[],
    onProgress?: ProgressListener,
  ): Promise<PhotoAdditionResult> {
    const pickedAt = this.services.clock.getTime();
    const failures: PhotoAdditionFailure[] = [];
    for (const [index, uri] of uris.entries()) {
      onProgress?.({ photoNumber: index + 1, photoCount: uris.length });
      // Photos sort by takenAt, so adding the index keeps the order of the selection.
      const failure = await this.importPhoto(target, uri, new Date(pickedAt + index).toISOString());
      if (failure) failures.push(failure);
    }
    return { status: 'picked', addedCount: uris.length - failures.length, failures };
  }

  private async importPhoto(
    target: PhotoTarget,
    sourceUri: string,
    takenAt: string,
  ): Promise<PhotoAdditionFailure | null> {
    const { createId, photoFiles } = this.services;
    const id = createId();
    const localUri = `${id}.jpg`;
    const result = await photoFiles.importPhoto(sourceUri, localUri);
    if (!result.ok) return result.failure;

    if (this.getRemainingCount(target) <= 0) {
      await photoFiles.deleteFile(localUri);
      return 'limitReached';
    }
    this.attachPhoto(target, { id, localUri, width: result.width, height: result.height, takenAt });
    return null;
  }

  private attachPhoto(target: PhotoTarget, photo: ImportedPhoto): void {
    const search = this.notebook.getSearch(target.searchId);
    const draft = this.findDraft(target);
    if (draft) {
      search?.drafts.saveDraft({ ...draft, addedPhotos: [...draft.addedPhotos, photo] });
    } else {
      // Also reached when the draft was submitted while this photo was being compressed.
      search?.photos.addPhoto(target.visitId, photo);
    }
  }

  /** Returns 0 when the target no longer exists. */
  private getRemainingCount(target: PhotoTarget): number {
    const search = this.notebook.getSearch(target.searchId);
    if (!search) return 0;
    const draft = this.findDraft(target);
    if (draft) return MAX_PHOTOS_PER_VISIT - search.drafts.listDraftPhotos(draft).length;
    if (!search.visits.byId.has(target.visitId)) return 0;
    return MAX_PHOTOS_PER_VISIT - search.photos.listPhotos(target.visitId).length;
  }

  /** The photos of a visit that was deleted meanwhile go to the draft recovered from it. */
  private findDraft({ searchId, visitId, isDraft }: PhotoTarget): VisitDraft | undefined {
    const draft = this.notebook.getSearch(searchId)?.drafts.byVisitId.get(visitId);
    return isDraft || draft?.recoveredFrom ? draft : undefined;
  }

  /** Leaves the target of a picker that another screen opened during the import. */
  private clearPendingTarget(target: PhotoTarget): void {
    if (this.device.state.pendingPhotoTarget !== target) return;
    this.device.updateState({ pendingPhotoTarget: null });
  }
}
