import { createVisitFormSchema, type VisitFormValues } from '../forms/visitForm';

const REQUIRED_FIELDS = ['addressLabel', 'price', 'areaM2', 'floor', 'rooms'] as const;
export type RequiredVisitField = (typeof REQUIRED_FIELDS)[number];

interface DraftProgress {
  /** The required fields that are blank, in the editor's order. */
  missingFields: RequiredVisitField[];
  isValid: boolean;
}

export function computeDraftProgress(values: VisitFormValues, nowMs: number): DraftProgress {
  const missingFields = REQUIRED_FIELDS.filter((field) => values[field].trim() === '');
  const isValid =
    missingFields.length === 0 && createVisitFormSchema(nowMs).safeParse(values).success;
  return { missingFields, isValid };
}
