import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createHttpServices } from '../../src/adapters/http/createHttpServices';
import type { Services, SystemServices } from '../../src/services/Services';
import { buildDevApiUrl } from '../buildDevApiUrl';
import { createScenarioServices } from '../createScenarioServices';
import { SqlJsExecutor } from '../fakes/SqlJsExecutor';
import { browserClipboard } from './adapters/browserClipboard';
import { BrowserDateTimePicker } from './adapters/BrowserDateTimePicker';
import { BrowserDeviceStatus } from './adapters/BrowserDeviceStatus';
import { browserExternalApps } from './adapters/browserExternalApps';
import { BrowserPhotoFiles } from './adapters/BrowserPhotoFiles';
import { browserShareSheet } from './adapters/browserShareSheet';
import { browserTokenStorage } from './adapters/browserTokenStorage';
import { BrowserFileTransfer } from './adapters/BrowserFileTransfer';
import { FileChooserPhotoPicker } from './adapters/FileChooserPhotoPicker';
import { PersistentSqlJsExecutor } from './adapters/PersistentSqlJsExecutor';
import type { PreviewOptions } from './previewOptions';

function createSystemServices(options: PreviewOptions): SystemServices {
  const languageTags = options.language ? [options.language] : navigator.languages;
  return {
    clock: { getTime: () => Date.now() },
    createId: randomUUID,
    deviceLocale: {
      getLanguageCodes: () => languageTags.map((tag) => tag.slice(0, 2)),
      getCurrencyCode: () => 'EUR',
    },
    deviceStatus: new BrowserDeviceStatus({ isForcedOffline: options.network === 'offline' }),
    photoPicker: new FileChooserPhotoPicker({ isCameraDenied: options.camera === 'denied' }),
    DateTimePicker: BrowserDateTimePicker,
    shareSheet: browserShareSheet,
    clipboard: browserClipboard,
    externalApps: browserExternalApps,
    systemAppearance: { setAppearance: noop },
  };
}

async function createApiServices(
  systemServices: SystemServices,
  sqlJs: SqlJsStatic,
  apiUrl = buildDevApiUrl(window.location.hostname),
): Promise<Services> {
  const photoFiles = await BrowserPhotoFiles.openPersistent();
  return {
    ...systemServices,
    ...createHttpServices({
      apiUrl,
      fetch: window.fetch.bind(window),
      tokenStorage: browserTokenStorage,
      fileTransfer: new BrowserFileTransfer(photoFiles),
    }),
    sqliteExecutor: await PersistentSqlJsExecutor.open(sqlJs),
    tokenStorage: browserTokenStorage,
    photoFiles,
  };
}

export async function createBrowserServices(options: PreviewOptions): Promise<Services> {
  const systemServices = createSystemServices(options);
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsWasmUrl });
  if (!options.scenario) return createApiServices(systemServices, sqlJs, options.apiUrl);

  // The fake backend does not survive a reload, so a scenario's database and photos do not either.
  return createScenarioServices(options.scenario, {
    ...systemServices,
    sqliteExecutor: new SqlJsExecutor(new sqlJs.Database()),
    photoFiles: new BrowserPhotoFiles(),
  });
}
