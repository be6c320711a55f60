import type { ArticleClient } from './ArticleClient';
import type { AuthClient } from './AuthClient';
import type { Clock } from './Clock';
import type { DeviceLocale } from './DeviceLocale';
import type { DeviceStatus } from './DeviceStatus';
import type { PhotoFiles } from './PhotoFiles';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStore } from './PhotoStore';
import type { SqliteExecutor } from './SqliteExecutor';
import type { SyncClient } from './SyncClient';
import type { TokenStorage } from './TokenStorage';

/** The services that call the backend. */
export interface RemoteServices {
  authClient: AuthClient;
  syncClient: SyncClient;
  photoStore: PhotoStore;
  articleClient: ArticleClient;
}

/** Everything that the stores need; none of it involves React. */
export interface StoreServices extends RemoteServices {
  sqliteExecutor: SqliteExecutor;
  clock: Clock;
  createId: () => string;
  deviceLocale: DeviceLocale;
  deviceStatus: DeviceStatus;
  tokenStorage: TokenStorage;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
}
