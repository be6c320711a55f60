import { loadSearches } from '../database/loadSearches';
import { openDatabase } from '../database/openDatabase';
import type { StoreServices } from '../services/StoreServices';
import { ArticleStore } from './ArticleStore';
import { DeviceStore } from './DeviceStore';
import { NotebookStore } from './NotebookStore';
import { PhotoImporter } from './PhotoImporter';

export interface Stores {
  articles: ArticleStore;
  device: DeviceStore;
  notebook: NotebookStore;
  photoImporter: PhotoImporter;
}

/** Migrates the local database and loads it. It makes no request and starts no timer. */
export async function openStores(services: StoreServices): Promise<Stores> {
  const database = await openDatabase(services.sqliteExecutor);
  const device = new DeviceStore(database, services);
  const articles = new ArticleStore(database, services, device);
  const notebook = new NotebookStore(database, services, device);
  for (const changes of loadSearches(database)) notebook.applyChanges(changes);
  await notebook.deleteOrphanedFiles();

  return {
    articles,
    device,
    notebook,
    photoImporter: new PhotoImporter(services, device, notebook),
  };
}
