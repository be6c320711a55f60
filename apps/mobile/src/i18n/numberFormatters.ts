import { formatEditableNumber, type Locale, type QuantityType } from '@property-visit-notes/domain';
import { memoize } from 'es-toolkit';

const THOUSAND = 1_000;
const MILLION = 1_000_000;
/** From this amount, thousands with one decimal would round to "1,000k". */
const MIN_AMOUNT_IN_MILLIONS = 999_950;

export interface NumberFormatters {
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** "€342,000" */
  formatMoney: (amount: number, currency: string) => string;
  /** "€1,109.20" */
  formatMoneyWithCents: (amount: number, currency: string) => string;
  /** "€280k", "€1.25M" */
  formatShortMoney: (amount: number, currency: string) => string;
  getCurrencySymbol: (currency: string) => string;
  /** "48.5 m²" */
  formatArea: (areaM2: number) => string;
  /** 3.5 gives "3.5%". */
  formatPercent: (percent: number, maxDecimalCount?: number) => string;
  formatEditableNumber: (value: number | null, quantityType: QuantityType) => string;
}

export function createNumberFormatters(locale: Locale): NumberFormatters {
  const getFormat = memoize(
    (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
      new Intl.NumberFormat(locale, options),
    { getCacheKey: (options) => JSON.stringify(options) },
  );

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getFormat({ maximumFractionDigits }).format(value);
  }

  function formatCurrency(amount: number, currency: string, maximumFractionDigits: number): string {
    return getFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits,
    }).format(amount);
  }

  // Hermes on iOS has no compact notation.
  function formatShortMoney(amount: number, currency: string): string {
    if (Math.abs(amount) < 10 * THOUSAND) return formatCurrency(amount, currency, 0);
    const [text, suffix] =
      Math.abs(amount) < MIN_AMOUNT_IN_MILLIONS
        ? [formatCurrency(amount / THOUSAND, currency, 1), 'k']
        : [formatCurrency(amount / MILLION, currency, 2), 'M'];
    // The suffix follows the last digit and any space after it: "€280k", "280 k€".
    return text.replace(/\d\s?(?=\D*$)/, `$&${suffix}`);
  }

  return {
    formatNumber,
    formatMoney: (amount, currency) => formatCurrency(amount, currency, 0),
    formatMoneyWithCents: (amount, currency) =>
      getFormat({ style: 'currency', currency }).format(amount),
    formatShortMoney,
    getCurrencySymbol: (currency) => formatCurrency(0, currency, 0).replace(/[\d\s]/g, ''),
    formatArea: (areaM2) => `${formatNumber(areaM2, 2)}\u00A0m²`,
    formatPercent: (percent, maxDecimalCount = 2) =>
      `${formatNumber(percent, maxDecimalCount)}${locale === 'fr' ? '\u00A0%' : '%'}`,
    formatEditableNumber: (value, quantityType) =>
      formatEditableNumber(value, quantityType, locale),
  };
}
