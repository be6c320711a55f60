import type { z } from 'zod';

import { searchFieldsSchema } from '../entities/search';
import { createOptionalTextSchema, createTypedNumberSchema } from './typedFields';

const { shape } = searchFieldsSchema;

/** Turns the Search editor's values, as typed, into `SearchFields`. */
export const searchFormSchema = searchFieldsSchema.extend({
  city: createOptionalTextSchema(shape.city),
  budget: createTypedNumberSchema('amount', shape.budget),
  targetArea: createTypedNumberSchema('area', shape.targetArea),
});
export type SearchFormValues = z.input<typeof searchFormSchema>;
