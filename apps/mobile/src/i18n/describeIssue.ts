import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  INVITATION_CODE_LENGTH,
  type QuantityType,
  SIGN_IN_CODE_LENGTH,
} from '@property-visit-notes/domain';
import type { z } from 'zod';

import { type Formatters, getFormatters } from './formatters';

const MAX_LIMIT_DECIMAL_COUNT = 3;
/** "9,125": one separator before exactly three digits. */
const AMBIGUOUS_AREA_PATTERN = /^([1-9]\d{0,2})[.,](\d{3})(?=\s*(?:m[²2])?$)/i;

export type TextFormat = 'email' | 'phone' | 'url' | 'signInCode' | 'invitationCode';
export type InputFormat = TextFormat | QuantityType;

interface TypedInput {
  text: string;
  format?: InputFormat;
}

/** Returns the message for a schema's issue: it names the limit or shows the accepted form. */
export function describeIssue(i18n: I18n, issue: z.core.$ZodIssue, input: TypedInput): string {
  const trimmedInput = { ...input, text: input.text.trim() };
  return i18n._(selectMessage(issue, trimmedInput, getFormatters(i18n.locale)));
}

function selectMessage(
  issue: z.core.$ZodIssue,
  input: TypedInput,
  formatters: Formatters,
): MessageDescriptor {
  const { formatNumber } = formatters;
  if (input.text === '') return describeMissingValue(input.format);

  if (issue.code === 'custom' && issue.params?.reason === 'dateTooLate') {
    return msg`Choose a date no more than one year from now`;
  }
  if (issue.code === 'custom' && issue.params?.reason === 'duplicateCriterion') {
    return msg`This search already has a criterion with this name`;
  }
  if (issue.code === 'too_big' && issue.origin === 'string' && !issue.exact) {
    const limit = formatNumber(Number(issue.maximum));
    const length = formatNumber(input.text.length);
    return msg`Use at most ${limit} characters (currently ${length})`;
  }
  if (issue.code === 'too_big' && issue.origin === 'number') {
    const limit = formatNumber(Number(issue.maximum), MAX_LIMIT_DECIMAL_COUNT);
    return issue.inclusive ? msg`Enter ${limit} or less` : msg`Enter less than ${limit}`;
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    const limit = formatNumber(Number(issue.minimum), MAX_LIMIT_DECIMAL_COUNT);
    return issue.inclusive
      ? msg`Enter ${limit} or more`
      : describeExclusiveMinimum(limit, input.format);
  }
  return describeAmbiguousArea(input, formatters) ?? describeAcceptedForm(input.format);
}

function describeMissingValue(format: InputFormat | undefined): MessageDescriptor {
  switch (format) {
    case 'amount':
      return msg`Enter an amount`;
    case 'area':
      return msg`Enter an area`;
    case 'percent':
      return msg`Enter a rate`;
    case 'integer':
      return msg`Enter a number`;
    case 'email':
    case 'signInCode':
    case 'invitationCode':
      return describeAcceptedForm(format);
    default:
      return msg`Fill in this field`;
  }
}

function describeExclusiveMinimum(
  limit: string,
  format: InputFormat | undefined,
): MessageDescriptor {
  if (format === 'amount') return msg`Enter an amount above ${limit}`;
  if (format === 'area') return msg`Enter an area above ${limit}`;
  return msg`Enter a number above ${limit}`;
}

function describeAmbiguousArea(
  { text, format }: TypedInput,
  { formatNumber }: Formatters,
): MessageDescriptor | null {
  const match = format === 'area' ? AMBIGUOUS_AREA_PATTERN.exec(text) : null;
  if (!match) return null;

  const [typedNumber, leadingDigits, trailingDigits] = match;
  const asThousands = `${leadingDigits}${trailingDigits}`;
  const asDecimal = formatNumber(Number(`${leadingDigits}.${trailingDigits}`), 2);
  return msg`“${typedNumber}” can be read two ways. Enter ${asThousands} or ${asDecimal}`;
}

function describeAcceptedForm(format: InputFormat | undefined): MessageDescriptor {
  switch (format) {
    case 'amount':
      return msg`Enter an amount such as 245,000 or 850.50`;
    case 'area':
      return msg`Enter an area such as 48 or 48.5`;
    case 'percent':
      return msg`Enter a rate such as 3 or 3.45`;
    case 'integer':
      return msg`Enter a whole number, such as 3`;
    case 'email':
      return msg`Enter an email address such as name@example.com`;
    case 'url':
      return msg`Enter a link that starts with https:// or http:// and has no spaces`;
    case 'signInCode':
      return msg`Enter the ${SIGN_IN_CODE_LENGTH} digits of the code`;
    case 'invitationCode':
      return msg`Enter the ${INVITATION_CODE_LENGTH} letters and digits of the code`;
    default:
      return msg`Check this value`;
  }
}
