import { z } from 'zod';

import { MAX_AREA_M2, MAX_CITY_LENGTH, MAX_PRICE, MAX_SEARCH_TITLE_LENGTH } from '../limits';
import { createTextSchema } from './primitives';

export const SEARCH_GOALS = ['buy', 'rent', 'sell'] as const;
export type SearchGoal = (typeof SEARCH_GOALS)[number];

export const DEFAULT_CURRENCY = 'EUR';

/** The editable fields of a search. In a `sell` search, `budget` is the asking price. */
export const searchFieldsSchema = z.object({
  title: createTextSchema(MAX_SEARCH_TITLE_LENGTH).min(1),
  goal: z.enum(SEARCH_GOALS),
  city: createTextSchema(MAX_CITY_LENGTH).nullable(),
  budget: z.number().positive().max(MAX_PRICE).nullable(),
  targetArea: z.number().positive().max(MAX_AREA_M2).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});
export type SearchFields = z.infer<typeof searchFieldsSchema>;

export interface Search extends SearchFields {
  id: string;
  ownerId: string;
  createdAt: string;
  /** Epoch milliseconds: the maximum over the record's fields, as on every synced record. */
  updatedAt: number;
}
