export type PhotoPickResult =
  /** The URIs are temporary: import them, never store them. */
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** `maxCount` must be at least 1. */
  pickFromGallery(maxCount: number): Promise<PhotoPickResult>;
  /** Returns the URIs of a pick that ended after Android had destroyed the activity. */
  getPendingUris(): Promise<string[]>;
}
