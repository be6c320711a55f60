import { joinPatterns, matchAny } from './patterns';
import { DWELLING } from './vocabulary';

/** An address further down is usually the agency's. */
const HEADER_LENGTH = 400;
const AGENCY_SENTENCE = /\b(?:agence|cabinet|siège|marketed by)[^\n.]{0,120}/gi;

const CAPITALIZED_WORD = /[A-ZÀ-Ý][A-Za-zÀ-ÿœ'’-]{1,30}(?![\wÀ-ÿ])/.source;
/** "Nantes", "La Roche-sur-Yon" */
const PROPER_NAME = `(?<![A-Za-zÀ-ÿ-])${CAPITALIZED_WORD}(?: ${CAPITALIZED_WORD}){0,2}`;

/** "12 rue de la Paix" */
const FRENCH_STREET = joinPatterns(
  /\b(?:\d{1,3}(?: bis| ter)?,? )?/,
  /[Rr]ue|[Aa]venue|[Bb]oulevard|[Qq]uai|[Ii]mpasse|[Aa]llée|[Cc]hemin/,
  / (?:de la |de l['’]|des? |du |d['’])?/,
  PROPER_NAME,
);
/** "Mill Road, Cambridge, CB1" */
const ENGLISH_STREET = joinPatterns(
  /(?:(?<![\d,])\d{1,5} )?/,
  PROPER_NAME,
  / (?:Road|Rd|Street|St|Avenue|Ave|Lane|Close|Drive|Dr|Way|Gardens|Crescent|Place|Court|Square)/,
  `(?:, ${PROPER_NAME}){1,2}`,
  /(?:,? [A-Z]{1,2}\d[A-Z\d]?\b)?/,
);
/** "Paris 11e" */
const CITY_DISTRICT = /\b(?:Paris|Lyon|Marseille) \d{1,2}(?:(?:er|ème|eme|e)\b|(?=$|\n| -))/i;
/** "Nantes (44000)", "44000 Nantes" */
const CITY_WITH_POSTCODE = matchAny(
  joinPatterns(PROPER_NAME, / \(\d{2}(?:\d{3})?\)| \d{5}(?=$|\n)/),
  joinPatterns(/\b\d{5} (?!E(?:UR|ur))/, PROPER_NAME),
);
const NOT_A_FACT =
  /(?![ÉE]tage|RDC|Rez-|DPE|Prix|Loyer|Terra[is]|Jardin|Balcon|Parking|Garage|Cave\b)/;
/** "à vendre - Nantes", "65 m² à Nantes" */
const CITY_IN_TITLE = joinPatterns(
  /(?<=(?:vendre|louer|m²|m2|pièces?) [-–à] )/,
  NOT_A_FACT,
  PROPER_NAME,
);

const ADDRESSES_BY_PRECISION = [
  FRENCH_STREET,
  ENGLISH_STREET,
  CITY_DISTRICT,
  CITY_WITH_POSTCODE,
  CITY_IN_TITLE,
];

/** Returns the most precise address of the header. `body` keeps its case and accents. */
export function findAddressLabel(body: string): string | undefined {
  // In "Vente Maison Nantes (44000)", the capitalized dwelling is not part of the city's name.
  const header = body
    .slice(0, HEADER_LENGTH)
    .replace(AGENCY_SENTENCE, '')
    .replace(/\b[A-Z][A-Za-z]{3,11}(?= )/g, (word) =>
      DWELLING.test(word.toLowerCase()) ? '|' : word,
    );
  return ADDRESSES_BY_PRECISION.map((pattern) => pattern.exec(header)?.[0]).find(Boolean);
}
