import { useLingui } from '@lingui/react/macro';
import {
  type BestValue,
  computeOverBudgetAmount,
  computePricePerM2,
  computeVisitTotalCost,
  ENERGY_CLASSES,
  hasMixedListingTypes,
  type ListingType,
  type Search,
  type Visit,
} from '@property-visit-notes/domain';

import { EnergyClassBadge } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import type { TableCell } from './TableRow';

export interface Fact {
  label: string;
  caption?: string;
  /** Absent when no value is better than another. */
  best?: BestValue;
  /** Returns null when the fact is unknown or does not apply. */
  getValue: (visit: Visit) => number | null;
  formatValue: (value: number) => string;
  getCellOverrides?: (visit: Visit) => Partial<TableCell>;
}

function hasUnknownCharges({ monthlyCharges, areChargesIncluded }: Visit): boolean {
  return monthlyCharges === null && !areChargesIncluded;
}

/** Returns the rows below the scores, in their order. */
export function useFacts(search: Search, visits: readonly Visit[]): Fact[] {
  const { t } = useLingui();
  const { formatMoney, formatPricePerM2, formatArea, formatNumber, formatFloor } = useFormatters();
  const isMixed = hasMixedListingTypes(visits);
  const areRentals = visits.every(({ listingType }) => listingType === 'rent');
  const cost = {
    best: isMixed ? undefined : 'lowest',
    formatValue: (amount) => formatMoney(amount, search.currency),
  } satisfies Partial<Fact>;

  function getTotalCost(visit: Visit, listingType: ListingType): number | null {
    const totalCost = computeVisitTotalCost(visit, search);
    return totalCost?.listingType === listingType ? totalCost.amount : null;
  }

  function getBudgetCaption(visit: Visit): Partial<TableCell> {
    const excess = computeOverBudgetAmount(visit, search);
    if (excess === null) return {};
    const amount = cost.formatValue(excess);
    return { caption: t`${amount} over budget`, captionColor: 'warning' };
  }

  function getPeriodCaption({ listingType }: Visit): Partial<TableCell> {
    return isMixed && listingType === 'rent' ? { caption: t`per month` } : {};
  }

  return [
    {
      ...cost,
      label: areRentals ? t({ message: 'Rent', context: 'monthly amount' }) : t`Price`,
      caption: areRentals ? t`per month` : undefined,
      getValue: (visit) => visit.price,
      getCellOverrides: (visit) =>
        visit.listingType === 'sale' ? getBudgetCaption(visit) : getPeriodCaption(visit),
    },
    {
      ...cost,
      label: areRentals ? t`Rent per m²` : t`Price per m²`,
      getValue: computePricePerM2,
      formatValue: (amount) => formatPricePerM2(amount, search.currency).replace('/m²', ''),
      getCellOverrides: getPeriodCaption,
    },
    { label: t`Area`, best: 'highest', getValue: (visit) => visit.areaM2, formatValue: formatArea },
    {
      label: t`Rooms`,
      best: 'highest',
      getValue: (visit) => visit.rooms,
      formatValue: formatNumber,
    },
    {
      label: t`Bedrooms`,
      best: 'highest',
      getValue: (visit) => visit.bedrooms,
      formatValue: formatNumber,
    },
    { label: t`Floor`, getValue: (visit) => visit.floor, formatValue: formatFloor },
    {
      label: t`Energy class`,
      best: 'lowest',
      getValue: ({ energyClass }) => energyClass && ENERGY_CLASSES.indexOf(energyClass),
      formatValue: (index) => ENERGY_CLASSES[index] ?? '',
      getCellOverrides: ({ energyClass }) => ({
        text: undefined,
        graphic: energyClass && <EnergyClassBadge energyClass={energyClass} />,
      }),
    },
    {
      ...cost,
      label: t`Charges`,
      caption: t`per month`,
      getValue: (visit) => visit.monthlyCharges,
      getCellOverrides: ({ listingType, areChargesIncluded }) =>
        listingType === 'rent' && areChargesIncluded ? { caption: t`in the rent` } : {},
    },
    {
      ...cost,
      label: t`Property tax`,
      caption: t`per year`,
      getValue: (visit) => visit.annualPropertyTax,
    },
    { ...cost, label: t`Works`, getValue: (visit) => visit.renovationCost },
    {
      ...cost,
      label: t`Total cost`,
      caption: t`With fees and works, French estimate`,
      getValue: (visit) => getTotalCost(visit, 'sale'),
    },
    {
      ...cost,
      label: t`Rent with charges`,
      caption: t`per month`,
      best: visits.some(hasUnknownCharges) ? undefined : cost.best,
      getValue: (visit) => getTotalCost(visit, 'rent'),
      getCellOverrides: (visit) => ({
        caption: hasUnknownCharges(visit) ? t`charges unknown` : undefined,
        ...getBudgetCaption(visit),
      }),
    },
  ];
}
