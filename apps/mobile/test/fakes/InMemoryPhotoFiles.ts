import type {
  PhotoFiles,
  PhotoImportFailure,
  PhotoImportResult,
} from '../../src/services/PhotoFiles';

/** A valid 8×6 JPEG. */
export const SAMPLE_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAwb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCXAFSr/9k=',
  'base64',
);

export class InMemoryPhotoFiles implements PhotoFiles {
  readonly contentsByPath = new Map<string, Buffer>();
  readonly failuresBySourceUri = new Map<string, PhotoImportFailure>();

  async importPhoto(sourceUri: string, destinationPath: string): Promise<PhotoImportResult> {
    const failure = this.failuresBySourceUri.get(sourceUri);
    if (failure) return { ok: false, failure };
    this.contentsByPath.set(destinationPath, SAMPLE_JPEG);
    return { ok: true, width: 8, height: 6 };
  }

  getUri(path: string) {
    return `file:///photos/${path}`;
  }

  async readAsDataUri(path: string) {
    const contents = this.contentsByPath.get(path);
    if (!contents) throw new Error(`no photo file at path ${path}`);
    return `data:image/jpeg;base64,${contents.toString('base64')}`;
  }

  async listPaths() {
    return [...this.contentsByPath.keys()];
  }

  async deleteFile(path: string) {
    this.contentsByPath.delete(path);
  }
}
