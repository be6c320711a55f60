export type QuantityType = 'amount' | 'area' | 'percent' | 'integer';

const CURRENCY = '(?:[€$£¥]|euros?|eur|usd|gbp|chf|cad|aud)';
const UNIT_PATTERNS: Record<QuantityType, RegExp | null> = {
  amount: new RegExp(`^${CURRENCY}|${CURRENCY}$`),
  area: /m[²2]$/,
  percent: /%$/,
  integer: null,
};
const EXPONENT_BY_SUFFIX: Record<string, number> = { k: 3, m: 6 };

/** Zero-width spaces and direction marks, which come with text copied from a page. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
/** "-5", "245k", and the Swiss "1'850.–" for an amount without cents. */
const SIGNED_NUMBER_PATTERN = /^([-+−–]?) ?([\d.,' ]*)(?:([km])|\.[-–])?$/;
/** "1 250 000,50": one group separator throughout, then optional decimals after another mark. */
const GROUPED_DIGITS_PATTERN = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_DIGITS_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** "9,125": the separator is either a decimal mark or a thousands separator. */
const AMBIGUOUS_DIGITS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `digits` in JavaScript's notation, or null when they are malformed or ambiguous. */
function normalizeDigits(
  digits: string,
  quantityType: QuantityType,
  hasMultiplier: boolean,
): string | null {
  if (!/\d/.test(digits)) return null;
  if (AMBIGUOUS_DIGITS_PATTERN.test(digits)) {
    if (quantityType === 'area') return null;
    if (quantityType === 'percent' || hasMultiplier) return digits.replace(',', '.');
  }

  const [, groupedDigits, , groupedDecimals = ''] = GROUPED_DIGITS_PATTERN.exec(digits) ?? [];
  if (groupedDigits) return `${groupedDigits.replace(/\D/g, '')}.${groupedDecimals}`;

  return UNGROUPED_DIGITS_PATTERN.test(digits) ? digits.replace(',', '.') : null;
}

/**
 * Reads a number as people type or paste it, with either decimal mark, and returns null when `text`
 * is not one or is ambiguous. It ignores the app's language: the keypad follows the phone's region.
 */
export function parseNumber(text: string, quantityType: QuantityType): number | null {
  const normalizedText = text
    .toLowerCase()
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'")
    .trim();
  const unitPattern = UNIT_PATTERNS[quantityType];
  const textWithoutUnit = unitPattern ? normalizedText.replace(unitPattern, '') : normalizedText;

  const [, sign, digits = '', suffix = ''] =
    SIGNED_NUMBER_PATTERN.exec(textWithoutUnit.trim()) ?? [];
  const hasMultiplier = suffix !== '';
  if (hasMultiplier && quantityType !== 'amount') return null;

  const mantissa = normalizeDigits(digits.trim(), quantityType, hasMultiplier);
  if (mantissa === null) return null;

  // An exponent keeps "1.1k" exact, where multiplying by 1000 would not.
  const magnitude = Number(`${mantissa}e${EXPONENT_BY_SUFFIX[suffix] ?? 0}`);
  if (!Number.isFinite(magnitude)) return null;
  if (quantityType === 'integer' && !Number.isInteger(magnitude)) return null;

  const isNegative = sign !== '' && sign !== '+' && magnitude !== 0;
  return isNegative ? -magnitude : magnitude;
}
