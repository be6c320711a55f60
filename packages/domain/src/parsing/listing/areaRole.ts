import { type CategoryPatterns, findCategory, findNearestCategory, type Mention } from './mentions';
import { excludeSuffixes, joinPatterns, matchAny, matchWords } from './patterns';
import { ANNEX, DWELLING, POSSIBILITY } from './vocabulary';

/** What an area measures. `overall` is the whole dwelling, less surely than `living`. */
export type AreaRole = 'living' | 'overall' | 'other';

const FRENCH_PART = matchWords(
  '(?:terrain|parcelle|jardin|jardinet|parc|cour|terrasse|balcon|loggia|patio|piscine)s?',
  '(?:sejour|salon|salle|cuisine|chambre|suite|bureau|entree|veranda|mezzanine|cellier)s?',
  'buanderie|dressing|reception|exterieur|verger|prairie|espace(?: de vie)?|sdb|palier',
  'varangue|solarium|rooftop|tropezienne|courette|potager|degagement',
  /(?<!\d )piece|pieces (?:de vie|a vivre)|niveaux?(?= de $)/,
);
const ENGLISH_PART = matchWords(
  '(?:plot|land|lot|garden|terrace|balcony|courtyard|yard|kitchen|lounge|room)s?',
  'grounds|conservatory',
);
const PART = matchAny(FRENCH_PART, ENGLISH_PART, ANNEX, matchWords('bedrooms?'));
/** "le jardin de la maison" */
const PART_OF_DWELLING = joinPatterns(PART, / de (?:la |l'|cette |cet )/, DWELLING);
/** "avec un pigeonnier de ": a part that `PART` does not list. */
const UNKNOWN_PART = joinPatterns(
  /\b(?:avec|et) (?:d')?(?:une?|son|sa) /,
  excludeSuffixes(/(?:\w{1,9} )?(?:surface|superficie)/),
  /(?:[a-z-]{1,15} ){1,2}(?:de|d'environ) $/,
);
/** "with a large ": the area that follows qualifies a part, as in "with a 300 sq ft garden". */
const ENGLISH_PART_PREFIX = /\b(?:with|plus) an? (?:[a-z-]{1,12} )?$/;
const LIVING_AREA = matchWords(
  'habitables?|hab|carrez|boutin|(?:living|floor|internal) (?:area|space)|accommodation',
);
const APPROXIMATELY = /\.?(?: environ| env\.?)? ?/;

const ROLES_BY_SUFFIX: CategoryPatterns<AreaRole> = [
  // "140 m2 habitables", but not "terrain 500 m2 surface habitable 140 m2".
  [
    'living',
    joinPatterns(
      /^/,
      APPROXIMATELY,
      /\(?(?:(?:en )?loi |de surface |of )?/,
      LIVING_AREA,
      /(?! ?:)/,
    ),
  ],
  // "7 m2 de balcon", "500 m2 plot"
  [
    'other',
    joinPatterns(
      /^/,
      APPROXIMATELY,
      /de |d'|of /,
      /(?:beau |belle |grande? |jolie? )?(?!espace)/,
      PART,
    ),
  ],
  ['other', /^ (?:(?:en|au) sous[- ]sol|terrain(?= ?[|,]|$|\n(?![\d ']{1,7}m2)))/],
  ['other', joinPatterns(/^ /, ENGLISH_PART, /(?! ?:| size| flat| \d)/)],
];

const ROLES_BY_LABEL: CategoryPatterns<AreaRole> = [
  // "3 chambres 81 m2" and "rez-de-jardin 45 m2" are facts of a card, not the area of a part.
  [
    'living',
    /\d ?(?:chambres?|bedrooms?|receptions?)(?:\(s\))? $|rez[- ]de[- ]jardin|maison\+terrain $/,
  ],
  [
    'other',
    matchAny(
      PART_OF_DWELLING,
      PART,
      UNKNOWN_PART,
      ENGLISH_PART_PREFIX,
      /\bdont\b|\+ $|\b(?:et|and|comprenant) (?:de )?$/,
    ),
  ],
  ['living', matchAny(DWELLING, LIVING_AREA, matchWords(/[tf]\d|type \d|pieces?|home/))],
];

/** "33 m2 au sol", "200 m2 dont 150 m2 habitables": a more exact figure may follow. */
const OVERALL_SUFFIX =
  /^ \(?(?:au sol|utiles?|au total)|^,? \(?dont [\d,.]{1,6} ?m2 (?:hab|loi|carrez)/;
const OVERALL_LABEL = /\b(?:au sol|totale|utile)\b/;
/** A field's name alone: "surface : ", "size\n". */
const AREA_FIELD = /^\W{0,3}(?:surface|superficie|size|area|floor)\W{1,3}$/;
/** The title on the line above a card's area: "appartement avec balcon\n". */
const TITLE_LINE = joinPatterns(/^/, DWELLING, /[^:]{0,45}\n$/);
/** "maison 3 chambres de 90 m2": above `MAX_BEDROOM_AREA_M2`, the area is the dwelling's. */
const DWELLING_WITH_BEDROOMS = joinPatterns(DWELLING, /.{1,20} chambres? (?:de|d'environ) $/);
const MAX_BEDROOM_AREA_M2 = 40;
/** "maison sur 600 m2": from `MIN_PLOT_AREA_M2`, the area is the plot's. */
const PLOT_LABEL = /\bsur (?:environ |plus de |pres de )?$/;
const MIN_PLOT_AREA_M2 = 200;
/** ", d'une surface de": after a comma, the subject is the dwelling again. */
const DETACHED_AREA_PHRASE =
  /, (?:d'une|offrant une|pour une) (?:surface|superficie)|rooms,? extending/;
const AREA_NOUN = matchWords('surface|superficie|size|area|offre|developpe|offering|extending');
/** The separator between the facts of a title or a card: "t3 avec balcon - 65 m2". */
const FACT_SEPARATOR = /(?:^|[,|/]|\s-) ?$/;
/** "un cabanon de 12 m2", "de 30 a 90 m2": the area of something that the label names. */
const COMPLEMENT = /(?:\b(?:de|d'environ|d'env\.?|of|a|sur|to)|[:(])\s?$/;
/** A list of rooms: "sejour - 30 m2". */
const PART_ITEM = joinPatterns(/^\W{0,3}/, PART, /[^,|]{0,12}$|[a-z ]{0,25}, $/);
/** The same list within a sentence: "entree, sejour lumineux, 30 m2". */
const ROOM_ITEM = /, (?:une? )?(?:sejour|salon|cuisine|chambre|piece de vie)[a-z ]{0,20}, $/;
/** All that separates the areas of "chambres de 10 m2, 11 m2". */
const ENUMERATION_LABEL = ', ';

function findRoleByLabel({ label, isAtLineStart }: Mention, valueM2: number): AreaRole {
  if (valueM2 >= MIN_PLOT_AREA_M2 && PLOT_LABEL.test(label)) return 'other';
  if (AREA_FIELD.test(label) || TITLE_LINE.test(label)) return 'living';
  if (PART_ITEM.test(label) || ROOM_ITEM.test(label) || label === ENUMERATION_LABEL) return 'other';

  const role = findNearestCategory(label, ROLES_BY_LABEL);
  if (role === 'living') return OVERALL_LABEL.test(label) ? 'overall' : 'living';
  if (FACT_SEPARATOR.test(label) || DETACHED_AREA_PHRASE.test(label)) return 'overall';
  if (role === 'other') return 'other';
  return isAtLineStart || AREA_NOUN.test(label) || !COMPLEMENT.test(label) ? 'overall' : 'other';
}

export function findAreaRole(mention: Mention, valueM2: number): AreaRole {
  const { label, textAfter } = mention;
  if (POSSIBILITY.test(label)) return 'other';
  if (valueM2 > MAX_BEDROOM_AREA_M2 && DWELLING_WITH_BEDROOMS.test(label)) return 'overall';
  const role = findCategory(textAfter, ROLES_BY_SUFFIX) ?? findRoleByLabel(mention, valueM2);
  return role === 'living' && OVERALL_SUFFIX.test(textAfter) ? 'overall' : role;
}
