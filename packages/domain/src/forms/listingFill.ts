import { omit, pickBy } from 'es-toolkit';

import type { VisitFields } from '../entities/visit';
import {
  MAX_LISTING_TEXT_LENGTH,
  parseChargesIncluded,
  parseListingText,
} from '../parsing/listing/parseListingText';

export interface ListingFill {
  outcome: 'empty' | 'tooLong' | 'nothingFound' | 'linkOnly' | 'nothingFillable' | 'filled';
  fields: Partial<VisitFields>;
  /** The listing's currency, when its amounts were left out because the search has another. */
  otherCurrency: string | null;
}

function getOutcome(
  statedFields: Partial<VisitFields>,
  filledFields: Partial<VisitFields>,
): ListingFill['outcome'] {
  const statedCount = Object.keys(statedFields).length;
  if (statedCount === 0) return 'nothingFound';
  if (Object.keys(filledFields).length === 0) return 'nothingFillable';
  return statedCount === 1 && 'listingUrl' in statedFields ? 'linkOnly' : 'filled';
}

/** Returns the fields that the copied `text` states and that `canFillField` accepts. */
export function computeListingFill(
  text: string,
  searchCurrency: string,
  canFillField: (field: keyof VisitFields) => boolean,
): ListingFill {
  if (text.trim() === '') return { outcome: 'empty', fields: {}, otherCurrency: null };
  if (text.length > MAX_LISTING_TEXT_LENGTH) {
    return { outcome: 'tooLong', fields: {}, otherCurrency: null };
  }

  const { currency = searchCurrency, ...listing } = parseListingText(text);
  const areChargesIncluded = parseChargesIncluded(text);
  const statedFields: Partial<VisitFields> =
    areChargesIncluded === null ? listing : { ...listing, areChargesIncluded };
  const otherCurrency = currency === searchCurrency ? null : currency;
  const usableFields = otherCurrency
    ? omit(statedFields, ['price', 'monthlyCharges'])
    : statedFields;
  const fields = pickBy(usableFields, (_value, field) => canFillField(field));
  return { outcome: getOutcome(statedFields, fields), fields, otherCurrency };
}
