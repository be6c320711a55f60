import { omit, pickBy } from 'es-toolkit';

import type { ListingType, VisitFields } from '../entities/visit';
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
  /** True when its amounts were left out because the user chose the other listing type. */
  hasOtherListingType: boolean;
}

/** The form to fill. */
export interface ListingFillTarget {
  currency: string;
  listingType: ListingType;
  canFillField: (field: keyof VisitFields) => boolean;
}

const EMPTY_FILL = { fields: {}, otherCurrency: null, hasOtherListingType: false };

function getOutcome(
  statedFields: Partial<VisitFields>,
  filledFields: Partial<VisitFields>,
): ListingFill['outcome'] {
  const statedCount = Object.keys(statedFields).length;
  if (statedCount === 0) return 'nothingFound';
  if (Object.keys(filledFields).length === 0) return 'nothingFillable';
  return statedCount === 1 && 'listingUrl' in statedFields ? 'linkOnly' : 'filled';
}

/** Returns the fields that the copied `text` states and that `target` accepts. */
export function computeListingFill(text: string, target: ListingFillTarget): ListingFill {
  if (text.trim() === '') return { ...EMPTY_FILL, outcome: 'empty' };
  if (text.length > MAX_LISTING_TEXT_LENGTH) return { ...EMPTY_FILL, outcome: 'tooLong' };

  const { currency = target.currency, ...listing } = parseListingText(text);
  const areChargesIncluded = parseChargesIncluded(text);
  const statedFields: Partial<VisitFields> =
    areChargesIncluded === null ? listing : { ...listing, areChargesIncluded };
  const otherCurrency = currency === target.currency ? null : currency;
  const { listingType = target.listingType } = listing;
  const hasOtherListingType =
    listingType !== target.listingType &&
    !target.canFillField('listingType') &&
    target.canFillField('price');
  const usableFields =
    otherCurrency || hasOtherListingType
      ? omit(statedFields, ['price', 'monthlyCharges'])
      : statedFields;
  const fields = pickBy(usableFields, (_value, field) => target.canFillField(field));
  return { outcome: getOutcome(statedFields, fields), fields, otherCurrency, hasOtherListingType };
}
