import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import {
  computePricePerM2,
  computeVisitTotalCost,
  type EnergyClass,
  type Search,
  type Visit,
} from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';

import { getFormatters } from '../i18n/formatters';
import { LISTING_TYPE_LABELS } from '../i18n/labels';

export interface VisitFact {
  label: string;
  value: string;
  caption?: string;
  /** The sum of the facts before it in its group. */
  isTotal?: boolean;
  /** Lets `value` be drawn in the colour of its class. */
  energyClass?: EnergyClass;
}

type VisitFacts = Record<'layout' | 'costs' | 'details', VisitFact[]>;

/**
 * Returns the known facts for the screen, the shared text and the PDF report. The last two leave the
 * search, so the contact and the budget are not among them.
 */
export function describeVisitFacts(visit: Visit, search: Search, i18n: I18n): VisitFacts {
  return {
    layout: describeLayout(visit, i18n),
    costs: describeCosts(visit, search, i18n),
    details: describeDetails(visit, i18n),
  };
}

function describeLayout({ areaM2, rooms, bedrooms, floor }: Visit, i18n: I18n): VisitFact[] {
  const { formatArea, formatNumber, formatFloor } = getFormatters(i18n.locale);
  return compact([
    { label: i18n._(msg`Area`), value: formatArea(areaM2) },
    {
      label: i18n._(msg`${plural(rooms, { one: 'Room', other: 'Rooms' })}`),
      value: formatNumber(rooms),
    },
    bedrooms !== null && {
      label: i18n._(msg`${plural(bedrooms, { one: 'Bedroom', other: 'Bedrooms' })}`),
      value: formatNumber(bedrooms),
    },
    { label: i18n._(msg`Floor`), value: formatFloor(floor) },
  ]);
}

function describeDetails({ listingType, energyClass, visitedAt }: Visit, i18n: I18n): VisitFact[] {
  const { formatLongDate, formatTime } = getFormatters(i18n.locale);
  return compact([
    { label: i18n._(msg`Listing type`), value: i18n._(LISTING_TYPE_LABELS[listingType]) },
    energyClass && { label: i18n._(msg`Energy class`), value: energyClass, energyClass },
    {
      label: i18n._(msg`Visit date`),
      value: `${formatLongDate(visitedAt)}, ${formatTime(visitedAt)}`,
    },
  ]);
}

type AmountFormatters = Record<
  'formatAmount' | 'formatMonthly' | 'formatYearly',
  (value: number) => string
>;

function createAmountFormatters(currency: string, i18n: I18n): AmountFormatters {
  const { formatMoney, formatMoneyWithCents } = getFormatters(i18n.locale);
  const formatAmount = (value: number): string =>
    Number.isInteger(value) ? formatMoney(value, currency) : formatMoneyWithCents(value, currency);
  return {
    formatAmount,
    formatMonthly: (value) => i18n._(msg`${{ amount: formatAmount(value) }}/month`),
    formatYearly: (value) => i18n._(msg`${{ amount: formatAmount(value) }}/year`),
  };
}

function describeCosts(visit: Visit, search: Search, i18n: I18n): VisitFact[] {
  const { formatAmount, formatMonthly, formatYearly } = createAmountFormatters(
    search.currency,
    i18n,
  );
  const { price, monthlyCharges, areChargesIncluded, annualPropertyTax, renovationCost } = visit;
  const pricePerM2 = getFormatters(i18n.locale).formatPricePerM2(
    computePricePerM2(visit),
    search.currency,
  );
  const total = computeVisitTotalCost(visit, search);
  const charges = monthlyCharges !== null && {
    label: i18n._(msg`Charges`),
    value: formatMonthly(monthlyCharges),
  };
  const tax = annualPropertyTax !== null && {
    label: i18n._(msg`Property tax`),
    value: formatYearly(annualPropertyTax),
  };
  const works = renovationCost !== null && {
    label: i18n._(msg`Works`),
    value: formatAmount(renovationCost),
  };

  if (total?.listingType === 'rent') {
    return compact([
      {
        label: i18n._(msg({ message: 'Rent', context: 'monthly amount' })),
        value: formatMonthly(price),
        caption: pricePerM2,
      },
      charges && {
        ...charges,
        caption: areChargesIncluded ? i18n._(msg`Included in the rent`) : undefined,
      },
      (charges || areChargesIncluded) && {
        label: i18n._(msg`Rent with charges`),
        value: formatMonthly(total.amount),
        isTotal: true,
      },
      works,
      tax,
    ]);
  }
  return compact([
    { label: i18n._(msg`Price`), value: formatAmount(price), caption: pricePerM2 },
    total && { label: i18n._(msg`Purchase fees`), value: formatAmount(total.purchaseFees) },
    works,
    total && {
      label: i18n._(msg`Total cost`),
      value: formatAmount(total.amount),
      caption: i18n._(msg`French estimate`),
      isTotal: true,
    },
    charges,
    tax,
  ]);
}
