import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { InMemoryTokenStorage } from '../../dev/fakes/InMemoryTokenStorage';
import { SqlJsExecutor } from '../../dev/fakes/SqlJsExecutor';
import { FakeClock } from '../fakes/FakeClock';
import { FakeDeviceStatus } from '../fakes/FakeDeviceStatus';
import { FakePhotoPicker } from '../fakes/FakePhotoPicker';
import { InMemoryPhotoFiles } from '../fakes/InMemoryPhotoFiles';

/** Returns one phone's `StoreServices`, without the remote ones. Reuse them to simulate a restart. */
export async function createDeviceServices({ languageCode = 'en', currencyCode = 'EUR' } = {}) {
  const { Database } = await initSqlJs();
  return {
    sqliteExecutor: new SqlJsExecutor(new Database()),
    clock: new FakeClock(),
    createId: (): string => randomUUID(),
    deviceLocale: { getLanguageCodes: () => [languageCode], getCurrencyCode: () => currencyCode },
    deviceStatus: new FakeDeviceStatus(),
    tokenStorage: new InMemoryTokenStorage(),
    photoFiles: new InMemoryPhotoFiles(),
    photoPicker: new FakePhotoPicker(),
  };
}
