import { joinPatterns, matchAny, matchWords } from './patterns';

const HOUSE = matchWords(
  'maison(?:nette)?|villa|pavillon|longere|fermette|mas|bastide|chalet|manoir|demeure',
  '(?:une|ancienne|de) ferme|echoppe',
  '(?:town|farm)?house|cottage|bungalow|detached|terraced|(?:end|end of|mid)[- ]terrace',
  'bed(?:room)? (?:semi|terrace)|family home',
);
const STUDIO = matchWords('(?<!du )studio|studette');
const APARTMENT = matchWords(
  'appart(?:ement)?|appt|duplex|triplex|loft|apartment|flat|maisonette|penthouse|condo',
);

export const DWELLING = matchAny(HOUSE, STUDIO, APARTMENT);

/** Marks rooms that come on top of those already named: "2 autres chambres". */
export const ADDITIONAL = matchWords('autres?|supplementaires?|further|additional|other|more');

/** May stand between a number and its noun: "trois belles chambres". */
export const ROOM_ADJECTIVE = matchWords(
  '(?:belle|grande|petite|jolie|vaste|spacieuse|vraie|superbe|lumineuse|agreable)s?|tres',
  '(?:magnifique|confortable|charmante|immense|veritable)s?',
  'double|single|large|small|spacious|generous|bright|excellent|en[- ]?suite',
  '(?:good|great|well|generous(?:ly)?)[- ](?:sized?|proportioned|appointed)',
  ADDITIONAL,
);

/** A space outside the living area. */
export const ANNEX = matchWords(
  '(?:cave|garage|parking|box|grenier|comble|dependance|grange|atelier|hangar|annexe|gite)s?',
  'sous[- ]sol|local|abri|remise|preau|carport|ecurie|batiment|appentis|cabanon',
  '(?:cellar|basement|attic|barn|outbuilding|workshop|annex|shed)s?',
);

/** One level of a dwelling that is described level by level: "a l'etage", "upstairs". */
export const LEVEL = matchWords(
  /etages?|rdc|rez|niveau|en haut|en bas|palier|combles|partie (?:basse|haute)|r ?\+ ?\d/,
  /au (?:1er|premier|second|deuxieme|\d ?e(?:me)?)|au[- ]dessus/,
  'floor|upstairs|downstairs|landing',
);

/** Ends a label that introduces what the dwelling could have: "possibilite de creer ". */
export const POSSIBILITY = joinPatterns(
  matchWords(
    'possibilite|possible|possibility|pouvant|creer|creation|amenager|transformable|convertible',
    '(?:divisee?|divisible|transformee?|amenageable) en',
    "potentiel de|potential (?:for|to)|could|anciennement|ancien(?= $)|a l'origine|formerly",
  ),
  /[^,|)]{0,60}$/,
);

/** Follows a room that the dwelling could have: " possibles", " en mezzanine a creer". */
export const POSSIBILITY_SUFFIX = joinPatterns(
  /^(?: supplementaires?| (?:en|au|dans les?|sous) [a-z-]{3,15})?/,
  / (?:possibles?|potentielles?|envisageables?|a (?:creer|amenager))/,
);

/** "2 bed flat", "top floor flat": it outranks the name of a building, such as "albion house". */
const ENGLISH_TITLE = joinPatterns(
  /\bbed(?:room|roomed)? (?:[a-z-]{1,14} ){0,2}?|\bfloor /,
  DWELLING,
);
/** "au 1er etage d'une maison", "comme une maison": a house that is not the dwelling. */
const OTHER_HOUSE = joinPatterns(
  matchWords(
    /(?:etage|chaussee|sein) d'une|floors? of (?:an?|this)/,
    /dans une|(?:with)?in an?|comme une|residence|esprit|rdc|(?:rez|bas|haut) de/,
  ),
  / (?:\w{1,12} ){0,2}/,
  HOUSE,
);
/** "albion house, 12 mill road": the name of a building. */
const BUILDING_NAME = /\bhouse(?=,? \d{1,4} [a-z ]{3,25} (?:road|street|lane|avenue))/;
/** "appartement de type studio", "ce joli studio": the apartment is a studio. */
const STUDIO_SUBJECT = joinPatterns(
  matchAny(
    /appartement\W{1,3}(?:de type )?/,
    /\b(?:ce|this) (?:[a-z]{1,12} )?/,
    /vous propos(?:e|ons) (?:a la (?:location|vente)[a-z' ]{0,20}, )?un /,
  ),
  STUDIO,
);

type DwellingType = 'house' | 'studio' | 'apartment';

/** Returns the type of the first dwelling named: a later one is an annex or a neighbour. */
export function findDwellingType(text: string): DwellingType | undefined {
  const subject =
    ENGLISH_TITLE.exec(text)?.[0] ?? text.replace(OTHER_HOUSE, '').replace(BUILDING_NAME, '');
  const [noun] = DWELLING.exec(subject) ?? [];
  if (noun === undefined) return undefined;
  if (HOUSE.test(noun)) return 'house';
  return STUDIO.test(noun) || STUDIO_SUBJECT.test(subject) ? 'studio' : 'apartment';
}
