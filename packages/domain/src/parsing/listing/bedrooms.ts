import { sumBy } from 'es-toolkit';

import type { Count } from './counts';
import { findMentions } from './mentions';
import { joinPatterns, matchAny, matchWords } from './patterns';
import { ANNEX, DWELLING, LEVEL, POSSIBILITY } from './vocabulary';

const BEDROOM_NOUN = /^(?:ch|cac|bed|bd|br)/;
/** "4 chambres dont une chambre d'amis": already counted. */
const SUBSET_LABEL = /\b(?:dont|including|parmi)\b[^,.]{0,20}$/;
const SERVICE_ROOM_SUFFIX = /^ de (?:service|bonne)/;

/** The previous fact of a title or a card: "4 pieces, ", "81 m2 | ", "maison de ". */
const PREVIOUS_FACT = joinPatterns(
  matchAny(DWELLING, /pieces?(?:\(s\))?|\b[tf]\d|€/),
  /[\s,|/(-]{1,3}(?:de |avec |dont |with )?$/,
);
/** The next fact of a card, or the end of a total: " | 81 m2", " 2 baths", " au total". */
const NEXT_FACT =
  /^[\s,|/-]{1,3}(?:(?:[3-9]\d|\d{3})(?:[.,]\d{1,2})? ?m2|[\d.]{1,3} ?ba)|^ (?:au|in) total/;
/** "3 bedroom terraced house" */
const DWELLING_SUFFIX = joinPatterns(
  /^,? (?:[a-z-]{1,14} ){0,3}/,
  matchAny(DWELLING, /home|property/),
);

/** A bedroom that is described apart from the counted ones: "une deuxieme chambre". */
const SEPARATE_BEDROOM = matchWords(
  /(?:premiere|seconde|[a-z]{3,6}ieme|\d ?e(?:me)?|autres?) (?:\w{5,9} )?chambres?/,
  /suites? parentales?|une suite|chambres? supplementaires?/,
  /(?:further|additional|other|more) (?:double )?bedrooms?/,
);

function isStatedTotal({ isField, noun, label, textBefore, textAfter }: Count): boolean {
  if (isField || (noun.startsWith('bed') && DWELLING_SUFFIX.test(textAfter))) return true;
  return NEXT_FACT.test(textAfter) || (PREVIOUS_FACT.test(textBefore) && !ANNEX.test(label));
}

function hasSeparateBedroom(text: string): boolean {
  return findMentions(text, SEPARATE_BEDROOM).some(
    ({ label }) => !SUBSET_LABEL.test(label) && !POSSIBILITY.test(label),
  );
}

function sumCounts(counts: Count[]): number {
  return sumBy(counts, ({ value }) => value);
}

/** True when equal `counts` name the same bedrooms: added up, they would leave no living room. */
function isRepetition(counts: Count[], roomCount: number | undefined): boolean {
  if (new Set(counts.map(({ value }) => value)).size > 1) return false;
  if (roomCount !== undefined) return sumCounts(counts) >= roomCount;
  return counts.every(({ value, textBefore }) => value > 1 && !LEVEL.test(textBefore));
}

/** Returns the sum of bedrooms listed one by one, if it leaves the usual 1 or 2 living rooms. */
function findEnumeratedTotal(counts: Count[], roomCount = 0): number | undefined {
  const total = sumCounts(counts);
  return [1, 2].includes(roomCount - total) ? total : undefined;
}

function findDescribedTotal(
  text: string,
  counts: Count[],
  roomCount: number | undefined,
): number | undefined {
  const [first, ...others] = counts;
  if (first === undefined) return undefined;
  const details = others.filter(({ label }) => !SUBSET_LABEL.test(label));
  if (details.length > 1 && sumCounts(details) === first.value) return first.value;
  if (hasSeparateBedroom(text)) return undefined;
  if (details.length === 0 || isRepetition([first, ...details], roomCount)) return first.value;

  const isFirstPartial = first.value === 1 || LEVEL.test(first.textBefore);
  return isFirstPartial ? findEnumeratedTotal([first, ...details], roomCount) : undefined;
}

export function findBedrooms(
  text: string,
  counts: Count[],
  roomCount: number | undefined,
): number | undefined {
  const bedroomCounts = counts.filter(
    ({ noun, textAfter }) => BEDROOM_NOUN.test(noun) && !SERVICE_ROOM_SUFFIX.test(textAfter),
  );
  return (
    bedroomCounts.find(isStatedTotal)?.value ?? findDescribedTotal(text, bedroomCounts, roomCount)
  );
}
