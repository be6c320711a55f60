import { MAX_PHOTO_EDGE_PX } from '@property-visit-notes/domain';
import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

import type { PhotoFiles, PhotoImportResult } from '../../../src/services/PhotoFiles';
import { compressImage } from './compressImage';

function convertToDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

/** Keeps each file behind an object URL, and also in `persistentStore` when there is one. */
export class BrowserPhotoFiles implements PhotoFiles {
  private readonly objectUrlsByPath = new Map<string, string>();

  constructor(private readonly persistentStore?: UseStore) {}

  static async openPersistent(): Promise<BrowserPhotoFiles> {
    const store = createStore('property-visit-notes-photos', 'files');
    const photoFiles = new BrowserPhotoFiles(store);
    for (const [path, blob] of await entries<string, Blob>(store)) {
      photoFiles.objectUrlsByPath.set(path, URL.createObjectURL(blob));
    }
    return photoFiles;
  }

  async importPhoto(sourceUri: string, destinationPath: string): Promise<PhotoImportResult> {
    const image = await compressImage(sourceUri, MAX_PHOTO_EDGE_PX).catch(() => null);
    if (!image) return { ok: false, failure: 'unreadable' };
    try {
      await this.writeFile(destinationPath, image.blob);
      return { ok: true, width: image.width, height: image.height };
    } catch {
      return { ok: false, failure: 'storageFull' };
    }
  }

  getUri(path: string): string {
    return this.objectUrlsByPath.get(path) ?? `blob:missing/${path}`;
  }

  async readAsDataUri(path: string, maxEdgePx: number): Promise<string> {
    const { blob } = await compressImage(this.getUri(path), maxEdgePx);
    return convertToDataUri(blob);
  }

  async listPaths(): Promise<string[]> {
    return [...this.objectUrlsByPath.keys()];
  }

  async readFile(path: string): Promise<Blob> {
    const response = await fetch(this.getUri(path));
    return response.blob();
  }

  async writeFile(path: string, blob: Blob): Promise<void> {
    if (this.persistentStore) await set(path, blob, this.persistentStore);
    this.objectUrlsByPath.set(path, URL.createObjectURL(blob));
  }

  async deleteFile(path: string): Promise<void> {
    if (this.persistentStore) await del(path, this.persistentStore);
    URL.revokeObjectURL(this.getUri(path));
    this.objectUrlsByPath.delete(path);
  }
}
