import { type Count, parseCount } from './counts';
import { findMentions, type Mention } from './mentions';
import { captureGroup, joinPatterns, matchAny } from './patterns';
import { ADDITIONAL, ANNEX, findDwellingType, LEVEL, POSSIBILITY } from './vocabulary';

const ROOM_NOUN = /^(?:p|rooms)/;
/** "2 pieces d'eau", "2 pieces supplementaires": some of the rooms. */
const ROOM_QUALIFIER = matchAny(
  /^ (?:d'eau|a vivre|a usage|de (?:vie|reception|rangement|stockage))/,
  /^ (?:supplementaire|amenageable|mansardee|annexe)/,
);
/** "three piece bathroom suite": the English noun. */
const SUITE_SUFFIX = /^ (?:[a-z-]{1,12} ){0,2}(?:suite|bath|shower|en-?suite)/;
/** "a l'etage : 2 pieces", "dependance de 2 pieces". */
const PARTIAL_LABEL = joinPatterns(matchAny(LEVEL, ANNEX), /(?: ?:| de| avec| comprenant) $/);

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];
/** "t3", "f2bis", "type 4", "type ii", but neither "t2/t3" nor "t3-4". */
const TYPE_CODE = joinPatterns(
  /\b(?<!\d[/-])(?:[tf]|(?<=appartement |villa |maison )(?:[tf] |p)|type [tf]? ?)/,
  captureGroup('number', /1[0-2]|[1-9]|deux|trois|quatre|cinq|(?<= )(?:i{1,3}|iv|vi?)/),
  /(?:bis)?\b(?![/-][tf]?\d\b|[.,]\d\b)/,
);
/** "tram t3", "ref. f2", "du t2 au t4". */
const OTHER_CODE_LABEL =
  /\b(?:tram(?:way)?s?|lignes?|bus|ref|batiment|terminal|du|au)\W{1,3}$|^(?: et|,) $/;
/** In a house's listing, "un t2" and "appartement t2" are parts of the house. */
const UNIT_OF_HOUSE_LABEL = /appartement|studio|\bun (?:petit |beau |joli )?$/;

function isTotalRoomCount({ noun, groups, label, textAfter }: Count): boolean {
  if (noun === 'piece' && SUITE_SUFFIX.test(textAfter)) return false;
  // "une piece" is nearly always an article and a noun: "une piece lumineuse".
  if (!ROOM_NOUN.test(noun) || groups.leadingNumber?.startsWith('un')) return false;
  if (ADDITIONAL.test(groups.adjectives ?? '')) return false;
  return !ROOM_QUALIFIER.test(textAfter) && !PARTIAL_LABEL.test(label);
}

function findTypeCode(text: string): Mention | undefined {
  const isHouse = findDwellingType(text) === 'house';
  return findMentions(text, TYPE_CODE).find(
    ({ label }) =>
      !OTHER_CODE_LABEL.test(label) &&
      !POSSIBILITY.test(label) &&
      !(isHouse && UNIT_OF_HOUSE_LABEL.test(label)),
  );
}

function parseTypeCode({ groups: { number = '' } }: Mention): number {
  return ROMAN_NUMERALS.includes(number) ? ROMAN_NUMERALS.indexOf(number) + 1 : parseCount(number);
}

/** Returns the first of "3 pieces" and "t3": a later one may count only some of the rooms. */
export function findRooms(text: string, counts: Count[]): number | undefined {
  const count = counts.find(isTotalRoomCount);
  const typeCode = findTypeCode(text);
  if (typeCode && typeCode.index < (count?.index ?? Infinity)) return parseTypeCode(typeCode);
  return count?.value ?? (findDwellingType(text) === 'studio' ? 1 : undefined);
}
