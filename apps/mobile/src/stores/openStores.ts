import { loadSearches } from '../database/loadSearches';
import { openDatabase } from '../database/openDatabase';
import type { StoreServices } from '../services/StoreServices';
import { AccountData } from './AccountData';
import { AccountStore } from './AccountStore';
import { ArticleStore } from './ArticleStore';
import { DeviceStore } from './DeviceStore';
import { NotebookStore } from './NotebookStore';
import { PhotoImporter } from './PhotoImporter';
import { reconcilePhotoFiles } from './reconcilePhotoFiles';
import { SharingStore } from './SharingStore';
import { SyncStore } from './SyncStore';

export interface Stores {
  articles: ArticleStore;
  device: DeviceStore;
  notebook: NotebookStore;
  photoImporter: PhotoImporter;
  sync: SyncStore;
  account: AccountStore;
  sharing: SharingStore;
}

/** Migrates the local database and loads it. It makes no request and starts no timer. */
export async function openStores(services: StoreServices): Promise<Stores> {
  const database = await openDatabase(services.sqliteExecutor);
  const device = new DeviceStore(database, services);
  const articles = new ArticleStore(database, services, device);
  const notebook = new NotebookStore(database, services, device);
  for (const changes of loadSearches(database)) notebook.applyChanges(changes);
  try {
    await reconcilePhotoFiles(notebook, services.photoFiles);
  } catch (error) {
    // The notebook must open on a full disk. The next launch tries again.
    console.warn('reconcilePhotoFiles failed', error);
  }

  const stores = { device, notebook, sync: new SyncStore(database, services, device, notebook) };
  const account = new AccountStore(services, stores, new AccountData(database, stores));
  await account.clearStaleTokens();

  return {
    ...stores,
    account,
    articles,
    sharing: new SharingStore(database, services.syncClient, stores),
    photoImporter: new PhotoImporter(services, device, notebook),
  };
}
