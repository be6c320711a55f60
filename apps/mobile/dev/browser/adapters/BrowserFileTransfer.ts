import type { FileTransfer } from '../../../src/services/FileTransfer';
import type { BrowserPhotoFiles } from './BrowserPhotoFiles';

export class BrowserFileTransfer implements FileTransfer {
  constructor(private readonly photoFiles: BrowserPhotoFiles) {}

  async uploadFile(
    sourcePath: string,
    url: string,
    signal: AbortSignal,
  ): Promise<{ status: number; body: string }> {
    const response = await fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      body: await this.photoFiles.readFile(sourcePath),
      signal,
    });
    return { status: response.status, body: await response.text() };
  }

  async downloadFile(url: string, destinationPath: string, signal: AbortSignal): Promise<void> {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    await this.photoFiles.writeFile(destinationPath, await response.blob());
  }
}
