import { z } from 'zod';

import { parseNumber, type QuantityType } from '../parsing/parseNumber';

/** The `params.reason` of the custom issues that form schemas raise beside zod's own. */
export type FormIssueReason = 'required' | 'invalidNumber' | 'dateTooLate' | 'duplicateCriterion';

/** Returns a schema that parses typed text as a number (null when blank) and pipes it to `valueSchema`. */
export function createTypedNumberSchema<Value extends number | null>(
  quantityType: QuantityType,
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  const isRequired = !valueSchema.safeParse(null).success;

  return z
    .string()
    .transform((text, context): unknown => {
      const isBlank = text.trim() === '';
      const value = parseNumber(text, quantityType);
      if (value === null && (isRequired || !isBlank)) {
        const reason: FormIssueReason = isBlank ? 'required' : 'invalidNumber';
        context.addIssue({ code: 'custom', params: { reason } });
        return z.NEVER;
      }
      return value;
    })
    .pipe(valueSchema);
}

/** Returns a schema that turns blank text into null and pipes the result to `valueSchema`. */
export function createOptionalTextSchema(
  valueSchema: z.ZodType<string | null>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text): unknown => (text.trim() === '' ? null : text))
    .pipe(valueSchema);
}
