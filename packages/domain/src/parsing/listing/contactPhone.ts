import { findMentions } from './mentions';
import { captureGroup, joinPatterns, matchAny, matchWords } from './patterns';

/** "06 39 98 12 34", "+33 (0)6.39.98.12.34" */
const FRENCH_PHONE = /(?:(?:\+|00)33[ .]?(?:\(0\) ?)?|0)[1-9](?:[ .-]?\d\d){4}/;
/** "020 7946 0123", "07700 900123" */
const BRITISH_PHONE = /(?:\+44 ?(?:\(0\) ?)?|0)[1-9]\d(?: ?\d){8}/;
/** "087 1234567", "+353 87 123 4567" */
const IRISH_MOBILE_PHONE = /(?:\+353 ?|0)8\d ?\d{3} ?\d{4}/;
/** "+32 470 12 34 56", "021 123 45 67", "0470/12.34.56" */
const BELGIAN_OR_SWISS_PHONE =
  /\+(?:32|41)(?: ?\(0\))?(?:[ .]?\d){8,9}|0\d{1,3}[ /]\d{2,3}[ .]\d\d[ .]\d\d(?! \d)/;
/** "(212) 555-0123", "514-555-0123" */
const NORTH_AMERICAN_PHONE = /(?:\+1[ -])?(?:\(\d{3}\) ?|\d{3}[ -])\d{3}-\d{4}/;

const PHONE = joinPatterns(
  /(?=[\d+(])(?<![\w/]|\w-|\d\.)/,
  captureGroup(
    'phone',
    matchAny(
      FRENCH_PHONE,
      BRITISH_PHONE,
      IRISH_MOBILE_PHONE,
      BELGIAN_OR_SWISS_PHONE,
      NORTH_AMERICAN_PHONE,
    ),
  ),
  /(?!\w|[.:-]\d)/,
);
/** "ref. annonce : 0612345678" */
const IDENTIFIER_LABEL = joinPatterns(
  matchWords('r[eé]f|r[eé]f[eé]rence|mandat|annonce|siret|siren|rcs|rsac|cpi|tva|bce|id|mls'),
  /(?: n[°o])?\W{0,4}$/,
);

/** Returns the first phone number as written. `body` is not normalized, only its whitespace. */
export function findContactPhone(body: string): string | undefined {
  return findMentions(body.toLowerCase(), PHONE).find(
    ({ textBefore }) => !IDENTIFIER_LABEL.test(textBefore),
  )?.groups.phone;
}
