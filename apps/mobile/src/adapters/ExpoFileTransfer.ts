import { File } from 'expo-file-system';

import type { FileTransfer } from '../services/FileTransfer';
import type { ExpoPhotoFiles } from './ExpoPhotoFiles';

export class ExpoFileTransfer implements FileTransfer {
  constructor(private readonly photoFiles: ExpoPhotoFiles) {}

  async uploadFile(
    sourcePath: string,
    url: string,
    signal: AbortSignal,
  ): Promise<{ status: number; body: string }> {
    const { status, body } = await this.photoFiles.getFile(sourcePath).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      // An iOS background session waits for a connection instead of failing, past the URL's expiry.
      sessionType: 'foreground',
      signal,
    });
    return { status, body };
  }

  async downloadFile(url: string, destinationPath: string, signal: AbortSignal): Promise<void> {
    // A failed download leaves a partial file on Android, so it goes to a temporary path first.
    const temporaryPath = `${destinationPath}.download`;
    const temporaryFile = this.photoFiles.getFile(temporaryPath);
    try {
      this.photoFiles.createDirectory();
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true, signal });
      await temporaryFile.move(this.photoFiles.getFile(destinationPath), { overwrite: true });
    } finally {
      await this.photoFiles.deleteFile(temporaryPath);
    }
  }
}
