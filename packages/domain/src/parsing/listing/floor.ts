import { findMentions, type Mention } from './mentions';
import { ORDINAL, parseOrdinal } from './ordinals';
import {
  captureGroup,
  excludePrefixes,
  FIELD_SEPARATOR,
  joinPatterns,
  matchAny,
  matchWords,
  NUMBER_START,
} from './patterns';
import { ANNEX, findDwellingType } from './vocabulary';

const GROUND_FLOOR = /rdc|rdj|rez[- ]de[- ](?:chaussee?|jardin)/;

/** "etage 2/5", "etage : 3", but not "a l'etage 3 chambres" or "etage : 3 chambres". */
const FLOOR_FIELD = joinPatterns(
  /\b(?=etage|floor)/,
  excludePrefixes(/[ld]'/, joinPatterns(matchAny(ORDINAL, 'ground'), ' ')),
  /etage(?: de votre bien| du bien)?|floor/,
  FIELD_SEPARATOR,
  captureGroup('floor', matchAny(/-?\d{1,3}/, GROUND_FLOOR, 'ground')),
  /(?:er|eme|e|st|nd|rd|th)?(?=$|\n| ?[/|(-]|[,.](?!\d)| (?:sur|of|avec|sans)\b| [a-z]{3,12} ?:)/,
);
/** "4eme etage", "au 6e et dernier etage", "au 3eme sans ascenseur", "second floor", "au r+2". */
const FLOOR_PHRASE = joinPatterns(
  NUMBER_START,
  captureGroup('floor', matchAny(ORDINAL, GROUND_FLOOR, 'ground', /(?<=\bau |\br ?\+ ?)\d{1,2}/)),
  matchAny(
    /(?:(?: et| &){1,2} (?:avant[- ])?derniere?)? ?(?:etage\b|etg\b|et\.|\/\d{1,2} etages)/,
    /(?: and top| \(top\))?[ -]floor\b/,
    /(?<=°)(?<!(?:paris|lyon|marseille) \d{1,2}°) (?:avec |sans )?asc/,
    /(?<=(?:\bau|situe en|(?:appartement|studio|pieces|\b[tf]\d|m2) en) r ?\+ ?\d{1,2})\b/,
    /(?<=\bau \w{2,9}) (?:(?:avec|sans|par) asc|et dernier|sur \d|d'un immeuble|d'une residence)/,
    `(?<=${GROUND_FLOOR.source})\\b`,
  ),
);

/** "cave au rez-de-chaussee", "lower ground floor": not the floor of the dwelling's entrance. */
const OTHER_SUBJECT = matchAny(
  joinPatterns(
    matchAny(
      ANNEX,
      matchWords(
        '(?<!(?:proches?|des|tous) )commerces?|gardien|velos?|de service|de bonne|une chambre',
        '(?:espaces|parties) commune?s|laverie|hall|locaux',
        'entrance|gym|concierge|shops?|storage|roof garden|pool',
      ),
    ),
    /(?: [a-z]{1,12}){0,2} (?:au|en|on the) $/,
  ),
  /(?:lower|jusqu'au|a partir du|(?:above|up to) the) $/,
);
/** "au rez-de-chaussee : une entree", "first floor landing": one level of a house. */
const LEVEL_DESCRIPTION = matchAny(
  /^ ?:/,
  /^,?\s(?:une?|vous|on|\d chambres|entree|cuisine|sejour|salon)\b/,
  /^,? (?:landing|entrance|hall|w\.?c|cloakroom|(?:bath|bed|shower )rooms?|extension)\b/,
  /^,? (?:are|is|there|you|comprises|offers|has)\b/,
);
const HEADING_START = /(?:^|[:,|-] )(?:au |en )?$/;

function parseFloor({ groups: { floor = '' } }: Mention): number {
  return floor === 'ground' || GROUND_FLOOR.test(floor) ? 0 : parseOrdinal(floor);
}

/** "au rdc : sejour" heads the lower level of a duplex, whatever its floor. */
function isEntranceLevel(phrase: Mention): boolean {
  return (
    parseFloor(phrase) === 0 && /^ ?:/.test(phrase.textAfter) && HEADING_START.test(phrase.label)
  );
}

/** Returns the floor of an apartment. The floors in a house's listing are its own levels. */
export function findFloor(text: string): number | undefined {
  const dwellingType = findDwellingType(text);
  if (dwellingType === 'house') return undefined;

  const [field] = findMentions(text, FLOOR_FIELD);
  if (field) return parseFloor(field);

  const phrases = findMentions(text, FLOOR_PHRASE).filter(
    (phrase) => !OTHER_SUBJECT.test(phrase.label) && !isEntranceLevel(phrase),
  );
  const floors = phrases.map(parseFloor);
  const hasSeveralLevels =
    new Set(floors).size > 1 || phrases.some(({ textAfter }) => LEVEL_DESCRIPTION.test(textAfter));
  return dwellingType === undefined && hasSeveralLevels ? undefined : floors[0];
}
