import { I18nProvider } from '@lingui/react';
import type { Locale } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';

import { getI18n } from './getI18n';

interface LocaleProviderProps {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: LocaleProviderProps): ReactNode {
  return <I18nProvider i18n={getI18n(locale)}>{children}</I18nProvider>;
}
