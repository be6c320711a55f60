import { joinPatterns, matchAny, matchWords } from './patterns';

const HOUSE = matchWords(
  'maison(?:nette)?|villa|pavillon|longere|fermette|mas|bastide|chalet|manoir|demeure',
  '(?:une|ancienne|de) ferme|echoppe|(?:town|farm)?house|cottage|bungalow|detached|terraced|(?:end of|mid)[- ]terrace',
);
const STUDIO = matchWords('(?<!du )studio|studette');
const APARTMENT = matchWords(
  'appart(?:ement)?|appt|duplex|triplex|loft|apartment|flat|maisonette|penthouse|condo',
);

export const DWELLING = matchAny(HOUSE, STUDIO, APARTMENT);

/** A space outside the living area. */
export const ANNEX = matchWords(
  '(?:cave|garage|parking|box|grenier|comble|dependance|grange|atelier|hangar|annexe|gite)s?',
  'sous[- ]sol|local|abri|remise|preau|carport|ecurie|batiment|appentis|cabanon',
  '(?:cellar|basement|attic|barn|outbuilding|workshop|annex|shed)s?',
);

/** One level of a dwelling that is described level by level: "a l'etage", "upstairs". */
export const LEVEL = matchWords(
  'etage|rdc|rez|niveau|en haut|en bas|palier|floor|upstairs|downstairs|landing',
);

/** Ends a label that introduces what the dwelling could have: "possibilite de creer ". */
export const POSSIBILITY = joinPatterns(
  matchWords(
    'possibilite|possible|possibility|pouvant|creer|creation|amenager|transformable|convertible',
    "potentiel de|potential (?:for|to)|could|anciennement|ancien(?= $)|a l'origine|formerly",
  ),
  /[^,|)]{0,60}$/,
);

/** "2 bed flat": it outranks the name of a building, such as "albion house". */
const ENGLISH_TITLE = joinPatterns(/\bbed(?:room)? (?:[a-z-]{1,14} ){0,2}?/, DWELLING);
/** "au 1er etage d'une maison": the building that contains the dwelling. */
const CONTAINING_HOUSE = joinPatterns(
  /(?:etage|chaussee|floor) (?:d'une|dans une|of a) (?:\w{1,12} )?/,
  HOUSE,
);

type DwellingType = 'house' | 'studio' | 'apartment';

/** Returns the type of the first dwelling named: a later one is an annex or a neighbour. */
export function findDwellingType(text: string): DwellingType | undefined {
  const subject = ENGLISH_TITLE.exec(text)?.[0] ?? text.replace(CONTAINING_HOUSE, '');
  const [noun] = DWELLING.exec(subject) ?? [];
  if (noun === undefined) return undefined;
  if (HOUSE.test(noun)) return 'house';
  return STUDIO.test(noun) ? 'studio' : 'apartment';
}
