import type { Amount } from './amounts';
import { DWELLING } from './vocabulary';

/** Above this value, an amount without a period is a sale price, even without a label. */
export const MAX_MONTHLY_RENT = 20_000;
const MIN_SALE_PRICE = 5_000;
/** An amount that starts before this index is in the title. */
const TITLE_LENGTH = 80;
/** A smaller amount without a label pays for an extra or a utility. */
export const MIN_UNLABELLED_RENT = 200;

function isPossibleSalePrice({ value, period, role }: Amount): boolean {
  const minValue = role === 'price' ? MIN_SALE_PRICE : MAX_MONTHLY_RENT;
  return period === undefined && value > minValue;
}

function isProminent({ role, isAtLineStart, index }: Amount): boolean {
  return role === 'price' || isAtLineStart || index < TITLE_LENGTH;
}

function hasAgencyFees({ textBefore, textAfter }: Amount): boolean {
  return /honoraires|frais d'agence|fees/.test(`${textBefore} ${textAfter}`);
}

/** Returns the first of `amounts` if they all have the same value. */
function findOnlyAmount([first, ...others]: Amount[]): Amount | undefined {
  return others.every(({ value }) => value === first?.value) ? first : undefined;
}

/** Returns the asking price, which includes the agency's fees when the text gives both prices. */
export function findSalePrice(amounts: Amount[]): Amount | undefined {
  const candidates = amounts.filter(isPossibleSalePrice);
  const netPrice = candidates.find(({ role }) => role === 'netPrice');
  const prices = candidates.filter(
    ({ role, value }) =>
      (role === 'price' || role === 'unlabelled') && value >= (netPrice?.value ?? 0),
  );
  const privateSalePrice = netPrice && !hasAgencyFees(netPrice) ? netPrice : undefined;
  return prices.find(isProminent) ?? findOnlyAmount(prices) ?? privateSalePrice;
}

/** Returns the only amount of a card that states neither a sale nor a rent: "studio - 520 €". */
export function findCardPrice(text: string, amounts: Amount[]): Amount | undefined {
  const amount = findOnlyAmount(
    amounts.filter(({ role }) => role === 'unlabelled' || role === 'price'),
  );
  if (amount === undefined || amount.period !== undefined || !DWELLING.test(text)) return undefined;
  return isProminent(amount) && amount.value >= MIN_UNLABELLED_RENT ? amount : undefined;
}
