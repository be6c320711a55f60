import { randomUUID } from 'expo-crypto';

import type { Services, SystemServices } from '../services/Services';
import { ExpoClipboard } from './ExpoClipboard';
import { ExpoDeviceLocale } from './ExpoDeviceLocale';
import { ExpoFileTransfer } from './ExpoFileTransfer';
import { ExpoPhotoFiles } from './ExpoPhotoFiles';
import { ExpoPhotoPicker } from './ExpoPhotoPicker';
import { ExpoShareSheet } from './ExpoShareSheet';
import { ExpoSqliteExecutor } from './ExpoSqliteExecutor';
import { createHttpServices } from './http/createHttpServices';
import { LinkingExternalApps } from './LinkingExternalApps';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeDeviceStatus } from './NativeDeviceStatus';
import { NativeSystemAppearance } from './NativeSystemAppearance';
import { SecureTokenStorage } from './SecureTokenStorage';

export function createSystemServices(): SystemServices {
  return {
    clock: { getTime: Date.now },
    createId: randomUUID,
    deviceLocale: new ExpoDeviceLocale(),
    deviceStatus: new NativeDeviceStatus(),
    photoPicker: new ExpoPhotoPicker(),
    DateTimePicker: NativeDateTimePicker,
    shareSheet: new ExpoShareSheet(),
    clipboard: new ExpoClipboard(),
    externalApps: new LinkingExternalApps(),
    systemAppearance: new NativeSystemAppearance(),
  };
}

export function createPhoneServices(apiUrl: string): Services {
  const tokenStorage = new SecureTokenStorage();
  // plugins/backup-rules names this directory.
  const photoFiles = new ExpoPhotoFiles('photos');
  const fileTransfer = new ExpoFileTransfer(photoFiles);
  return {
    ...createSystemServices(),
    ...createHttpServices({ apiUrl, fetch, tokenStorage, fileTransfer }),
    sqliteExecutor: new ExpoSqliteExecutor('notebook.db'),
    tokenStorage,
    photoFiles,
  };
}
