import { msg, plural, selectOrdinal } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { type ListingType, type Locale, localeSchema } from '@property-visit-notes/domain';
import { memoize } from 'es-toolkit';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { getI18n } from './getI18n';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';

/** Below this price per m², as for most rents, whole units would hide real differences. */
const MIN_WHOLE_PRICE_PER_M2 = 100;

export interface Formatters extends NumberFormatters, DateFormatters {
  /** "€342,000" for a sale, "€950/month" for a rental. */
  formatPrice: (listing: { price: number; listingType: ListingType }, currency: string) => string;
  /** "€5,344/m²", "€19.80/m²" */
  formatPricePerM2: (pricePerM2: number, currency: string) => string;
  /** "Ground", "4th", "−1" */
  formatFloor: (floor: number) => string;
  /** "3 rooms" */
  formatRooms: (roomCount: number) => string;
  /** "Alex, Sam and Mum" */
  formatList: (items: readonly string[]) => string;
}

function createFormatters(locale: Locale): Formatters {
  const i18n = getI18n(locale);
  const numberFormatters = createNumberFormatters(locale);
  const { formatMoney, formatMoneyWithCents } = numberFormatters;

  return {
    ...numberFormatters,
    ...createDateFormatters(locale),

    formatPrice: ({ price, listingType }, currency): string => {
      const amount = formatMoney(price, currency);
      return listingType === 'rent' ? i18n._(msg`${amount}/month`) : amount;
    },

    formatPricePerM2: (pricePerM2, currency): string => {
      const formatAmount = pricePerM2 < MIN_WHOLE_PRICE_PER_M2 ? formatMoneyWithCents : formatMoney;
      return `${formatAmount(pricePerM2, currency)}/m²`;
    },

    formatFloor: (floor): string => {
      if (floor < 0) return `−${-floor}`;
      if (floor === 0) return i18n._(msg({ message: 'Ground', context: 'floor' }));
      return i18n._(
        msg`${selectOrdinal(floor, { one: '#st', two: '#nd', few: '#rd', other: '#th' })}`,
      );
    },

    formatRooms: (roomCount) =>
      i18n._(msg`${plural(roomCount, { one: '# room', other: '# rooms' })}`),

    // Hermes has no Intl.ListFormat.
    formatList: (items): string => {
      const lastItem = items.at(-1) ?? '';
      const firstItems = items.slice(0, -1).join(', ');
      return items.length < 2 ? lastItem : i18n._(msg`${firstItems} and ${lastItem}`);
    },
  };
}

/** Returns one shared instance per locale, because `Intl` objects are slow to create. */
export const getFormatters = memoize((locale: string): Formatters =>
  createFormatters(localeSchema.parse(locale)),
);

export function useFormatters(): Formatters {
  return getFormatters(useLingui().i18n.locale);
}
