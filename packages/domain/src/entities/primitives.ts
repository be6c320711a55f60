import { z } from 'zod';

// Ids are used as object keys, where `__proto__` or `constructor` would read an inherited property.
export const recordIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9_-]{1,36}$/)
  .refine((id) => !(id in Object.prototype), 'id must not be a property name of Object.prototype');

/** An ISO 8601 instant, normalized to UTC with milliseconds so that string order is time order. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .regex(/^(19|2\d)\d\d-/, 'year must be from 1900 to 2999');

export const epochMsSchema = z.int().nonnegative();

export const LOCALES = ['fr', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

// With the `u` flag a valid surrogate pair is one code point, outside this range.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Removes NUL and replaces unpaired surrogates with U+FFFD: PostgreSQL can store neither. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(UNPAIRED_SURROGATE_PATTERN, '\uFFFD');
}

/** Returns the schema of user-typed text: sanitized, trimmed, and rejected above `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).trim().max(maxLength);
}
