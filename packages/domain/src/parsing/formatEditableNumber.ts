import type { Locale } from '../entities/primitives';
import type { QuantityType } from './parseNumber';

const SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  fr: { group: '\u00A0', decimal: ',' },
};

/** Returns the digits of `value` without the exponent that JavaScript writes below 1e-6. */
function formatPlainDecimal(value: number): string {
  return String(value).replace(
    /(\d)\.?(\d*)e-(\d+)/,
    (_match, firstDigit: string, otherDigits: string, exponent: string) =>
      `0.${'0'.repeat(Number(exponent) - 1)}${firstDigit}${otherDigits}`,
  );
}

/** Returns text for a field that `parseNumber` reads back as exactly `value`; null gives ''. */
export function formatEditableNumber(
  value: number | null,
  quantityType: QuantityType,
  locale: Locale,
): string {
  if (value === null) return '';
  const { group, decimal } = SEPARATORS[locale];
  const [integerDigits = '', decimalDigits = ''] = formatPlainDecimal(value).split('.');

  const integerText =
    quantityType === 'amount' ? integerDigits.replace(/\B(?=(\d{3})+$)/g, group) : integerDigits;
  if (decimalDigits === '') return integerText;

  // Except in a percentage, exactly three decimals would read as a group of thousands.
  const needsTrailingZero = decimalDigits.length === 3 && quantityType !== 'percent';
  return `${integerText}${decimal}${decimalDigits}${needsTrailingZero ? '0' : ''}`;
}
