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

/** Returns the first count of a description if the later ones repeat it or add up to it. */
function findDescribedTotal(text: string, [first, ...others]: Count[]): number | undefined {
  if (first === undefined) return undefined;
  const details = others.filter(({ label }) => !SUBSET_LABEL.test(label));
  if (details.length > 1 && sumBy(details, ({ value }) => value) === first.value)
    return first.value;

  const hasOtherBedrooms = details.some(
    ({ value, textBefore }) => value !== first.value || LEVEL.test(textBefore),
  );
  return hasOtherBedrooms || hasSeparateBedroom(text) ? undefined : first.value;
}

/** Returns the total number of bedrooms. Those listed level by level are never added up. */
export function findBedrooms(text: string, counts: Count[]): number | undefined {
  const bedroomCounts = counts.filter(
    ({ noun, textAfter }) => BEDROOM_NOUN.test(noun) && !SERVICE_ROOM_SUFFIX.test(textAfter),
  );
  return bedroomCounts.find(isStatedTotal)?.value ?? findDescribedTotal(text, bedroomCounts);
}
