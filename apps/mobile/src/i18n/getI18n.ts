import { type I18n, setupI18n } from '@lingui/core';
import type { Locale } from '@property-visit-notes/domain';
import { memoize } from 'es-toolkit';

import { messages as englishMessages } from './locales/en';
import { messages as frenchMessages } from './locales/fr';

/** Returns the Lingui instance of `locale`. An instance never changes its locale. */
export const getI18n = memoize((locale: Locale): I18n =>
  setupI18n({ locale, messages: { en: englishMessages, fr: frenchMessages } }),
);
