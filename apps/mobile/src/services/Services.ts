import type { ComponentType } from 'react';

import type { Clipboard } from './Clipboard';
import type { DateTimePickerProps } from './DateTimePicker';
import type { ExternalApps } from './ExternalApps';
import type { ShareSheet } from './ShareSheet';
import type { RemoteServices, StoreServices } from './StoreServices';
import type { SystemAppearance } from './SystemAppearance';

/** Everything that an entry point hands to `App`. */
export interface Services extends StoreServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  externalApps: ExternalApps;
  systemAppearance: SystemAppearance;
}

/** The services that neither store the app's data nor call its API. */
export type SystemServices = Omit<
  Services,
  keyof RemoteServices | 'sqliteExecutor' | 'tokenStorage' | 'photoFiles'
>;
