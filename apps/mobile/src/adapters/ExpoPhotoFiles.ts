import { MAX_PHOTO_EDGE_PX } from '@property-visit-notes/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { getImageMetaData } from 'react-native-compressor';

import type { PhotoFiles, PhotoImportResult } from '../services/PhotoFiles';
import { compressToJpeg } from './compressToJpeg';

export class ExpoPhotoFiles implements PhotoFiles {
  private readonly directory: Directory;

  constructor(directoryName: string) {
    this.directory = new Directory(Paths.document, directoryName);
  }

  async importPhoto(sourceUri: string, destinationPath: string): Promise<PhotoImportResult> {
    const jpegBase64 = await compressToJpeg(sourceUri, MAX_PHOTO_EDGE_PX).catch(() => null);
    if (!jpegBase64) return { ok: false, failure: 'unreadable' };

    const file = this.getFile(destinationPath);
    try {
      this.createDirectory();
      await file.write(jpegBase64, { encoding: 'base64' });
    } catch {
      await this.deleteFile(destinationPath);
      return { ok: false, failure: 'storageFull' };
    }
    const { ImageWidth, ImageHeight } = await getImageMetaData(file.uri);
    return { ok: true, width: ImageWidth, height: ImageHeight };
  }

  getUri(path: string): string {
    return this.getFile(path).uri;
  }

  async readAsDataUri(path: string, maxEdgePx: number): Promise<string> {
    return `data:image/jpeg;base64,${await compressToJpeg(this.getUri(path), maxEdgePx)}`;
  }

  async listPaths(): Promise<string[]> {
    return this.directory.exists ? this.directory.list().map(({ name }) => name) : [];
  }

  async deleteFile(path: string): Promise<void> {
    const file = this.getFile(path);
    if (file.exists) file.delete();
  }

  getFile(path: string): File {
    return new File(this.directory, path);
  }

  createDirectory(): void {
    this.directory.create({ idempotent: true });
  }
}
