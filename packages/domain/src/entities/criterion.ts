import { z } from 'zod';

import { MAX_CRITERION_NAME_LENGTH, MAX_STARS, MAX_WEIGHT } from '../limits';
import { createTextSchema } from './primitives';

export const criterionFieldsSchema = z.object({
  name: createTextSchema(MAX_CRITERION_NAME_LENGTH).min(1),
  order: z.int32(),
});
export type CriterionFields = z.infer<typeof criterionFieldsSchema>;

export interface Criterion extends CriterionFields {
  id: string;
  searchId: string;
  /** Null once the creator's account is deleted. */
  createdBy: string | null;
  updatedAt: number;
}

export const priorityFieldsSchema = z.object({
  weight: z.int().min(0).max(MAX_WEIGHT),
  /** A must-have: a visit rated below this value is flagged. */
  minimumStars: z.int().min(1).max(MAX_STARS).nullable(),
});
export type PriorityFields = z.infer<typeof priorityFieldsSchema>;

/** The values of a criterion for a member who has not set its priority. */
export const UNSET_PRIORITY_FIELDS: PriorityFields = { weight: 0, minimumStars: null };

export interface Priority extends PriorityFields {
  criterionId: string;
  userId: string;
  updatedAt: number;
}

export type WeightsByCriterionId = Readonly<Record<string, number>>;
