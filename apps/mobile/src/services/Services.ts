import type { ComponentType } from 'react';

import type { Clipboard } from './Clipboard';
import type { DateTimePickerProps } from './DateTimePicker';
import type { ExternalApps } from './ExternalApps';
import type { ShareSheet } from './ShareSheet';
import type { StoreServices } from './StoreServices';

/** Everything that an entry point hands to `App`. */
export interface Services extends StoreServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  externalApps: ExternalApps;
}
