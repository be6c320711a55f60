import { z } from 'zod';

import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { createTextSchema, type Locale } from './primitives';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPTS_PER_SIGN_IN_CODE = 5;

/** Returns a typed sign-in or invitation code in upper case, without spaces or dashes. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const displayNameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

export interface UserProfile {
  id: string;
  email: string;
  /** Empty until the user has chosen one, after the first sign-in. */
  displayName: string;
  locale: Locale;
  createdAt: string;
}
