import type { Amount } from './amounts';
import { type CategoryPatterns, findCategory } from './mentions';
import { matchAny, matchWords } from './patterns';

const CURRENCIES_BY_SIGN: CategoryPatterns<string> = [
  ['EUR', /^[€e]/],
  ['GBP', /£|gbp/],
  ['CHF', /chf/],
  ['CAD', /cad/],
  ['USD', /usd|\$/],
];

/** "h2x 1y4" */
const CANADIAN_POSTCODE = /[a-z]\d[a-z] ?\d[a-z]\d/;
const DOLLARS_BY_REGION: CategoryPatterns<string> = [
  [
    'CAD',
    matchAny(
      /\bca?\$/,
      matchWords(CANADIAN_POSTCODE, 'cad|canada|quebec|montreal|toronto|ontario|alberta'),
      matchWords('british columbia'),
    ),
  ],
  ['AUD', matchAny(/\bau?\$/, matchWords(/aud|(?:nsw|vic|qld) \d{4}/))],
];

/** Returns the ISO 4217 code of the first of `amounts` with a sign. `text` tells which "$" it is. */
export function findCurrency(text: string, amounts: Amount[]): string | undefined {
  const amount = amounts.find(({ groups }) => groups.digitsWithoutSign === undefined);
  const { leadingSign, trailingSign } = amount?.groups ?? {};
  // Only Canadian French writes the dollar sign after the number.
  if (trailingSign === '$') return 'CAD';
  const regionalDollar = leadingSign === '$' ? findCategory(text, DOLLARS_BY_REGION) : undefined;
  return regionalDollar ?? findCategory(leadingSign ?? trailingSign ?? '', CURRENCIES_BY_SIGN);
}
