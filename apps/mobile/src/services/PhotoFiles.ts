export type PhotoImportFailure = 'unreadable' | 'storageFull';

export type PhotoImportResult =
  { ok: true; width: number; height: number } | { ok: false; failure: PhotoImportFailure };

/**
 * The photo files on this phone. A path is a file name relative to the app's photo directory,
 * because the absolute location changes when iOS updates the app.
 */
export interface PhotoFiles {
  /** Stores `sourceUri` as an upright JPEG of at most `MAX_PHOTO_EDGE_PX`, without EXIF data. */
  importPhoto(sourceUri: string, destinationPath: string): Promise<PhotoImportResult>;
  /** Returns a URI that an image view can display. */
  getUri(path: string): string;
  /** Returns a `data:` URI of the photo reduced to `maxEdgePx`, to inline in printed HTML. */
  readAsDataUri(path: string, maxEdgePx: number): Promise<string>;
  listPaths(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
}
