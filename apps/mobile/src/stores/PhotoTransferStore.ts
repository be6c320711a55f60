import type { LocalPhoto } from '../database/localRecords';
import { downloadPhoto, downloadThumbnails } from '../sync/downloadPhotos';
import { RetryTimers } from '../sync/RetryTimers';
import { SerialTask } from '../sync/SerialTask';
import { commitPhotoUpdate, type TransferContext } from '../sync/TransferContext';
import { uploadQueuedPhotos } from '../sync/uploadQueuedPhotos';
import type { SyncRunner } from './SyncRunner';

/** Moves photo files, beside the sync and never inside it. */
export class PhotoTransferStore {
  readonly retryTimers = new RetryTimers(() => void this.uploadPhotos());
  private readonly uploads = new SerialTask(() => this.runTransfers(uploadQueuedPhotos));
  private readonly thumbnailDownloads = new SerialTask(() => this.runTransfers(downloadThumbnails));
  private readonly fullDownloadsByPhotoId = new Map<string, Promise<boolean>>();

  constructor(private readonly runner: SyncRunner) {}

  /** Resolves when each queued upload and each missing thumbnail was tried. A sync calls it. */
  async transferPhotos(): Promise<void> {
    await Promise.all([this.uploadPhotos(), this.thumbnailDownloads.requestRun()]);
  }

  uploadPhotos(): Promise<void> {
    return this.uploads.requestRun();
  }

  /** Gives a failed photo a new first attempt and five more retries. */
  retryUpload(photo: LocalPhoto): void {
    if (photo.uploadState !== 'failed') return;
    const update = { uploadState: 'queued', failedUploadCount: 0 } as const;
    commitPhotoUpdate(this.runner.createContext(), photo, update);
    void this.uploadPhotos();
  }

  /** Resolves with whether the full photo is now on this phone. It never rejects. */
  async downloadFullPhoto(photo: LocalPhoto): Promise<boolean> {
    if (photo.localUri !== null) return true;
    if (photo.remoteKey === null || !this.runner.isOnline) return false;

    const download =
      this.fullDownloadsByPhotoId.get(photo.id) ??
      downloadPhoto(this.runner.createContext(), photo, 'full')
        .then(({ ok }) => ok)
        .catch(() => false)
        .finally(() => this.fullDownloadsByPhotoId.delete(photo.id));
    this.fullDownloadsByPhotoId.set(photo.id, download);
    return download;
  }

  private async runTransfers(transfer: (context: TransferContext) => Promise<void>): Promise<void> {
    const context = this.runner.createContext();
    const canTransfer = (): boolean => this.runner.canSync && !context.signal.aborted;
    try {
      await transfer({ ...context, retryTimers: this.retryTimers, canTransfer });
    } catch (error) {
      // The photo keeps its stored state, so the next sync starts its transfer again.
      console.warn('photo transfer failed on the local database', error);
    }
  }
}
