import { compact } from 'es-toolkit';
import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../services/DeviceLocale';

export class ExpoDeviceLocale implements DeviceLocale {
  getLanguageCodes(): string[] {
    return compact(getLocales().map(({ languageCode }) => languageCode));
  }

  getCurrencyCode(): string | null {
    return getLocales()[0].currencyCode;
  }
}
