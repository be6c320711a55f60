import { z } from 'zod';

import { getLatestVisitDate, type VisitFields, visitFieldsSchema } from '../entities/visit';
import {
  createOptionalTextSchema,
  createTypedNumberSchema,
  type FormIssueReason,
} from './typedFields';

const { shape } = visitFieldsSchema;

const LEADING_HOST_PATTERN = /^[^\s/:@?#]+\.[a-z]{2,}(?::\d+)?(?:[/?#]|$)/i;

function addMissingScheme(url: string): string {
  return LEADING_HOST_PATTERN.test(url) ? `https://${url}` : url;
}

const typedVisitSchema = visitFieldsSchema.extend({
  price: createTypedNumberSchema('amount', shape.price),
  areaM2: createTypedNumberSchema('area', shape.areaM2),
  floor: createTypedNumberSchema('integer', shape.floor),
  rooms: createTypedNumberSchema('integer', shape.rooms),
  bedrooms: createTypedNumberSchema('integer', shape.bedrooms),
  contactName: createOptionalTextSchema(shape.contactName),
  contactPhone: createOptionalTextSchema(shape.contactPhone),
  listingUrl: z
    .string()
    .trim()
    .overwrite(addMissingScheme)
    .pipe(createOptionalTextSchema(shape.listingUrl)),
  monthlyCharges: createTypedNumberSchema('amount', shape.monthlyCharges),
  annualPropertyTax: createTypedNumberSchema('amount', shape.annualPropertyTax),
  renovationCost: createTypedNumberSchema('amount', shape.renovationCost),
});

/** The Visit editor's values: numbers and optional texts are strings, as typed. */
export type VisitFormValues = z.input<typeof typedVisitSchema>;

/** Returns the schema that turns `VisitFormValues` into `VisitFields` at the time `nowMs`. */
export function createVisitFormSchema(nowMs: number): z.ZodType<VisitFields, VisitFormValues> {
  const reason: FormIssueReason = 'dateTooLate';
  return typedVisitSchema.extend({
    visitedAt: shape.visitedAt.refine((date) => new Date(date) <= getLatestVisitDate(nowMs), {
      params: { reason },
    }),
  });
}
