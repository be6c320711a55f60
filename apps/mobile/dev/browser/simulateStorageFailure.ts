import type { Services } from '../../src/services/Services';
import { FailingSqliteExecutor } from '../fakes/FailingSqliteExecutor';
import type { PreviewOptions } from './previewOptions';

export function simulateStorageFailure(
  services: Services,
  storage: PreviewOptions['storage'],
): void {
  if (storage === 'full') {
    services.sqliteExecutor = new FailingSqliteExecutor(services.sqliteExecutor, true);
    services.photoFiles.importPhoto = async () => ({ ok: false, failure: 'storageFull' });
  }
  if (storage === 'unreadable') {
    services.sqliteExecutor = {
      executeStatement: (): never => {
        throw new Error('unable to open database file');
      },
    };
  }
}
