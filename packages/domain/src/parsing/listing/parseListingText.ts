import { pickBy } from 'es-toolkit';

import { searchFieldsSchema } from '../../entities/search';
import { type EnergyClass, type ListingType, visitFieldsSchema } from '../../entities/visit';
import { findAddressLabel } from './addressLabel';
import { type Amount, convertToMonthly, findAmounts } from './amounts';
import { findAreaM2 } from './area';
import { findBedrooms } from './bedrooms';
import { findMonthlyCharges } from './charges';
import { findContactPhone } from './contactPhone';
import { findCounts } from './counts';
import { findCurrency } from './currency';
import { findEnergyClass } from './energyClass';
import { findFloor } from './floor';
import { findListingType } from './listingType';
import { findCardPrice, findSalePrice } from './price';
import { findChargesInclusion, findRent } from './rent';
import { findRooms } from './rooms';
import { collapseWhitespace, extractListingBody, findListingUrl, normalizeText } from './text';

export const MAX_LISTING_TEXT_LENGTH = 20_000;

export interface ParsedListing {
  addressLabel?: string;
  listingType?: ListingType;
  /** The asking price of a sale, or the monthly rent. */
  price?: number;
  /** The ISO 4217 code of `price`. */
  currency?: string;
  areaM2?: number;
  rooms?: number;
  bedrooms?: number;
  floor?: number;
  energyClass?: EnergyClass;
  monthlyCharges?: number;
  contactPhone?: string;
  listingUrl?: string;
}

const FIELD_SCHEMAS = { ...visitFieldsSchema.shape, currency: searchFieldsSchema.shape.currency };

function findPrice(
  text: string,
  amounts: Amount[],
  listingType: ListingType | undefined,
): Amount | undefined {
  if (listingType === 'rent') return findRent(amounts);
  return listingType === 'sale' ? findSalePrice(amounts) : findCardPrice(text, amounts);
}

function findFinancialFields(text: string): ParsedListing {
  const amounts = findAmounts(text);
  const listingType = findListingType(text, amounts);
  const price = findPrice(text, amounts, listingType);
  return {
    listingType,
    price: price?.period ? convertToMonthly(price.value, price.period) : price?.value,
    currency: price && findCurrency(text, [price, ...amounts]),
    monthlyCharges: findMonthlyCharges(amounts, listingType),
  };
}

function pickValidFields(listing: ParsedListing): ParsedListing {
  return pickBy(
    listing,
    (value, field) => value !== undefined && FIELD_SCHEMAS[field].safeParse(value).success,
  );
}

/**
 * Returns the fields that a French or English listing states. A field that is absent, ambiguous or
 * outside a visit's limits has no key. Returns `{}` above `MAX_LISTING_TEXT_LENGTH`.
 */
export function parseListingText(text: string): ParsedListing {
  if (text.length > MAX_LISTING_TEXT_LENGTH) return {};

  const body = extractListingBody(text);
  const collapsedBody = collapseWhitespace(body);
  const normalizedBody = normalizeText(body);
  const counts = findCounts(normalizedBody);
  const rooms = findRooms(normalizedBody, counts);
  return pickValidFields({
    addressLabel: findAddressLabel(collapsedBody),
    ...findFinancialFields(normalizedBody),
    areaM2: findAreaM2(normalizedBody),
    rooms,
    bedrooms: findBedrooms(normalizedBody, counts, rooms),
    floor: findFloor(normalizedBody),
    energyClass: findEnergyClass(normalizedBody),
    contactPhone: findContactPhone(collapsedBody),
    listingUrl: findListingUrl(text),
  });
}

/**
 * Returns whether the rent that `parseListingText` reads in `text` includes the charges, or null
 * when the text does not say or describes a sale.
 */
export function parseChargesIncluded(text: string): boolean | null {
  if (text.length > MAX_LISTING_TEXT_LENGTH) return null;

  const normalizedBody = normalizeText(extractListingBody(text));
  const amounts = findAmounts(normalizedBody);
  if (findListingType(normalizedBody, amounts) === 'sale') return null;
  return findChargesInclusion(normalizedBody, findRent(amounts)) ?? null;
}
