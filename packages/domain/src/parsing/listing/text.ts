import { joinPatterns, matchAny } from './patterns';

const URL_PATTERN = /https?:\/\/[^\s<>"«»]+/gi;
/** A URL up to its last character that is not the punctuation of the surrounding sentence. */
const URL_WITHOUT_PUNCTUATION = /^.*[^.,;:!?)\]'’”…]/;

const CURRENCY_SIGN = /[€£$]|CHF|\beuros\b/;
const OTHER_LISTINGS_HEADING = new RegExp(
  joinPatterns(
    /\n[^\n\d]{0,25}/,
    matchAny(
      /(?:annonces|biens|logements|offres|propriétés) (?:similaires|à proximité)/,
      /(?:peuvent|pourraient) (?:aussi |également )?vous (?:intéresser|plaire)|vous aimerez/,
      /(?:similar|nearby) (?:properties|homes|listings)|you (?:may|might) also like/,
      /(?:sale|price) history|recently sold/,
    ),
  ),
  'i',
);
/** Entries of a portal's menu, which say nothing of the listing: "House prices", "To rent". */
const MENU_ENTRIES = new RegExp(
  matchAny(
    /\bhouse prices?\b/,
    /^(?:for sale\nto rent|a vendre\na louer)$/,
    /^(?:[a-z]{3,10} )?(?:property|properties|homes) (?:for sale|to rent|for rent)$/,
  ),
  'gm',
);
/** Two blocks of a page that were copied without their line break: "50 € / moisHonoraires". */
const MISSING_LINE_BREAK = /([a-zà-ÿ]{2}|[A-Z]{2}|[€²).!]|\/\d{4})(?=[A-ZÉ][a-zà-ÿ]{2})/g;
/** Two facts of a card that were copied without their separator: "2 beds1 bath". */
const MISSING_SEPARATOR =
  /\b((?:bed|bath)(?:room)?s?|receptions?|pieces?|chambres|area|r ?\+ ?\d,|\d{3}€|[a-z]{4,20}(?=\d pieces?))(?=\d)/g;
/** "550€50", but not the price and the area of "245 000€65 m²". */
const CENTS_AFTER_SIGN = /(\d)€(\d\d)(?![.,\s]?\d| ?m(?!ois))/g;
/** Bounded, because `normalize` takes quadratic time on a long run of combining marks. */
const NON_ASCII_RUN = /[\u0080-\uffff]{1,64}/g;

export function findListingUrl(text: string): string | undefined {
  const [url = ''] = text.match(URL_PATTERN) ?? [];
  return URL_WITHOUT_PUNCTUATION.exec(url)?.[0];
}

/** Removes links, and the other listings that a copied page shows below this listing's price. */
export function extractListingBody(text: string): string {
  const body = text.replace(URL_PATTERN, '\n');
  const priceIndex = Math.max(body.search(CURRENCY_SIGN), 0);
  const headingOffset = body.slice(priceIndex).search(OTHER_LISTINGS_HEADING);
  return headingOffset === -1 ? body : body.slice(0, priceIndex + headingOffset);
}

/** Reduces each run of whitespace to one space, or to one line break between lines or cells. */
export function collapseWhitespace(text: string): string {
  return text
    .replace(/\s{2,}|[^\S ]/g, (whitespace) => (/[\n\r\t]/.test(whitespace) ? '\n' : ' '))
    .trim();
}

/** Returns `text` in lower case, without accents or typographic variants: "Étage ²" → "etage 2". */
export function normalizeText(text: string): string {
  const plainText = text
    // A no-break thousands separator stays distinct from the space in "Lyon 3 245 000 €".
    .replace(/(\d)[\u00a0\u2009\u202f](?=\d{3}(?!\d))/g, "$1'")
    .replace(CENTS_AFTER_SIGN, '$1,$2€')
    .replace(MISSING_LINE_BREAK, '$1\n')
    .replace(NON_ASCII_RUN, (characters) => characters.normalize('NFKD'))
    .replace(/[\u0300-\u036f]|[\u00ad\u200b*]/g, '')
    .replace(/[’‘`]/g, "'")
    .replace(/[‐–—−]/g, '-')
    .replace(/[·•●▪]/g, '|')
    .replaceAll('\u2044', '/')
    .toLowerCase();
  return collapseWhitespace(plainText).replace(MENU_ENTRIES, '|').replace(MISSING_SEPARATOR, '$1 ');
}
