import type { Amount } from './amounts';

/** Above this value, an amount without a period is a sale price even if the text does not say so. */
export const MAX_MONTHLY_RENT = 20_000;
const MIN_SALE_PRICE = 5_000;
/** An amount that starts before this index is in the title. */
const TITLE_LENGTH = 80;

function isPossibleSalePrice({ value, period, role }: Amount): boolean {
  const minValue = role === 'price' ? MIN_SALE_PRICE : MAX_MONTHLY_RENT;
  return period === undefined && value > minValue;
}

function hasAgencyFees({ textBefore, textAfter }: Amount): boolean {
  return /honoraires|frais d'agence|fees/.test(`${textBefore} ${textAfter}`);
}

/** Returns the asking price, which includes the agency's fees when the text gives both prices. */
export function findSalePrice(amounts: Amount[]): Amount | undefined {
  const candidates = amounts.filter(isPossibleSalePrice);
  const netPrice = candidates.find(({ role }) => role === 'netPrice');
  const prices = candidates.filter(
    ({ role, value }) =>
      (role === 'price' || role === 'unlabelled') && value >= (netPrice?.value ?? 0),
  );
  const prominentPrice = prices.find(
    ({ role, isAtLineStart, index }) => role === 'price' || isAtLineStart || index < TITLE_LENGTH,
  );
  const privateSalePrice = netPrice && !hasAgencyFees(netPrice) ? netPrice : undefined;
  return prominentPrice ?? prices[0] ?? privateSalePrice;
}
