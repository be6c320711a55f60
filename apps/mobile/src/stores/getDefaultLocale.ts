import { type Locale, LOCALES } from '@property-visit-notes/domain';

import type { DeviceLocale } from '../services/DeviceLocale';

function isSupportedLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Returns the phone's most preferred language that the app supports, or English. */
export function getDefaultLocale(deviceLocale: DeviceLocale): Locale {
  return deviceLocale.getLanguageCodes().find(isSupportedLocale) ?? 'en';
}
