import type { Services } from '../../src/services/Services';
import { FailingSqliteExecutor } from '../fakes/FailingSqliteExecutor';
import type { PreviewOptions } from './previewOptions';

export function simulateStorageFailure(
  services: Services,
  storage: PreviewOptions['storage'],
): void {
  if (storage === 'full') {
    const executor = new FailingSqliteExecutor(services.sqliteExecutor);
    services.sqliteExecutor = executor;
    // Writes fail from the first tap, so that the app can open.
    document.addEventListener('pointerdown', () => (executor.isDiskFull = true), { capture: true });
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
