import type { FileTransfer } from '../../src/services/FileTransfer';
import type { InMemoryPhotoFiles } from './InMemoryPhotoFiles';

export class FetchFileTransfer implements FileTransfer {
  constructor(
    private readonly photoFiles: InMemoryPhotoFiles,
    private readonly fetch = globalThis.fetch,
  ) {}

  async uploadFile(sourcePath: string, url: string, signal: AbortSignal) {
    const contents = this.photoFiles.contentsByPath.get(sourcePath);
    if (!contents) throw new Error(`no photo file at sourcePath ${sourcePath}`);
    const response = await this.fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': 'image/jpeg' },
      body: new Uint8Array(contents),
      signal,
    });
    return { status: response.status, body: await response.text() };
  }

  async downloadFile(url: string, destinationPath: string, signal: AbortSignal) {
    const response = await this.fetch(url, { method: 'GET', signal });
    if (!response.ok) throw new Error(`download failed with status ${response.status}`);
    this.photoFiles.contentsByPath.set(destinationPath, Buffer.from(await response.arrayBuffer()));
  }
}
