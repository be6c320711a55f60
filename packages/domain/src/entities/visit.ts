import { z } from 'zod';

import {
  MAX_ADDRESS_LABEL_LENGTH,
  MAX_AREA_M2,
  MAX_BEDROOMS,
  MAX_FLOOR,
  MAX_LISTING_URL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRICE,
  MAX_ROOMS,
  MAX_VISIT_TEXT_LENGTH,
  MIN_FLOOR,
  MIN_ROOMS,
} from '../limits';
import type { Checklist } from './checklist';
import { createTextSchema, dateTimeSchema, recordIdSchema } from './primitives';
import type { SearchGoal } from './search';

export const LISTING_TYPES = ['sale', 'rent'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const VISIT_STATUSES = [
  'active',
  'shortlisted',
  'offered',
  'rejected',
  'unavailable',
] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const ENERGY_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export type EnergyClass = (typeof ENERGY_CLASSES)[number];

/** The fields whose overwritten values the server keeps as text conflicts. */
export const VISIT_TEXT_FIELDS = ['pros', 'cons', 'notes'] as const;
export type VisitTextField = (typeof VISIT_TEXT_FIELDS)[number];

const visitTextSchema = createTextSchema(MAX_VISIT_TEXT_LENGTH);
const optionalCostSchema = z.number().min(0).max(MAX_PRICE).nullable();

/** The editable fields of a visit. The price of a rental is its monthly rent. */
export const visitFieldsSchema = z.object({
  addressLabel: createTextSchema(MAX_ADDRESS_LABEL_LENGTH).min(1),
  listingType: z.enum(LISTING_TYPES),
  price: z.number().positive().max(MAX_PRICE),
  areaM2: z.number().positive().max(MAX_AREA_M2),
  floor: z.int().min(MIN_FLOOR).max(MAX_FLOOR),
  rooms: z.int().min(MIN_ROOMS).max(MAX_ROOMS),
  bedrooms: z.int().min(0).max(MAX_BEDROOMS).nullable(),
  visitedAt: dateTimeSchema,
  contactName: createTextSchema(MAX_NAME_LENGTH).nullable(),
  contactPhone: createTextSchema(MAX_NAME_LENGTH).nullable(),
  pros: visitTextSchema,
  cons: visitTextSchema,
  notes: visitTextSchema,
  coverPhotoId: recordIdSchema.nullable(),
  status: z.enum(VISIT_STATUSES),
  listingUrl: createTextSchema(MAX_LISTING_URL_LENGTH)
    .regex(/^https?:\/\/[^\s/?#]\S*$/i)
    .nullable(),
  energyClass: z.enum(ENERGY_CLASSES).nullable(),
  monthlyCharges: optionalCostSchema,
  /** True when a rental's `price` already contains `monthlyCharges`. */
  areChargesIncluded: z.boolean(),
  annualPropertyTax: optionalCostSchema,
  renovationCost: optionalCostSchema,
});
export type VisitFields = z.infer<typeof visitFieldsSchema>;

/** The value of each optional field when it is not given. */
export const DEFAULT_VISIT_FIELDS = {
  bedrooms: null,
  contactName: null,
  contactPhone: null,
  pros: '',
  cons: '',
  notes: '',
  coverPhotoId: null,
  status: 'active',
  listingUrl: null,
  energyClass: null,
  monthlyCharges: null,
  areChargesIncluded: false,
  annualPropertyTax: null,
  renovationCost: null,
} as const satisfies Partial<VisitFields>;

/** A version of a text field that lost a merge, kept until a member dismisses it. */
export interface TextConflict {
  id: string;
  field: VisitTextField;
  text: string;
  authorId: string | null;
}

export interface Visit extends VisitFields {
  id: string;
  searchId: string;
  /** Null once the creator's account is deleted. */
  createdBy: string | null;
  checklist: Checklist;
  textConflicts: TextConflict[];
  updatedAt: number;
}

export type VisitSyncState = 'local' | 'synced' | 'pending' | 'conflict';

export function isVisitTextField(field: string): field is VisitTextField {
  return VISIT_TEXT_FIELDS.some((textField) => textField === field);
}

/** Returns the latest valid `visitedAt`: one calendar year after `nowMs`. */
export function getLatestVisitDate(nowMs: number): Date {
  const latestDate = new Date(nowMs);
  latestDate.setUTCFullYear(latestDate.getUTCFullYear() + 1);
  return latestDate;
}

export function getDefaultListingType(goal: SearchGoal): ListingType {
  return goal === 'rent' ? 'rent' : 'sale';
}

/** A rejected or unavailable visit keeps its position, has no rank and is never recommended. */
export function isVisitEligible({ status }: Pick<Visit, 'status'>): boolean {
  return status !== 'rejected' && status !== 'unavailable';
}

export function isVisitUpcoming({ visitedAt }: Pick<Visit, 'visitedAt'>, nowMs: number): boolean {
  return Date.parse(visitedAt) > nowMs;
}

export function computePricePerM2({ price, areaM2 }: Pick<Visit, 'price' | 'areaM2'>): number {
  return price / areaM2;
}
