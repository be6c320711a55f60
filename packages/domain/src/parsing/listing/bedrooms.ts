import { findListedBedrooms } from './bedroomList';
import type { Count } from './counts';
import { joinPatterns, matchAny } from './patterns';
import { ANNEX, DWELLING } from './vocabulary';

const BEDROOM_NOUN = /^(?:ch|cac|suite|bed|bd|br)/;
const SERVICE_ROOM_SUFFIX = /^ (?:de service|de bonne|froide)/;

/** The previous fact of a title or a card: "4 pieces, ", "maison de ", "210 m2 pour ". */
const PREVIOUS_FACT = matchAny(
  joinPatterns(
    matchAny(DWELLING, /pieces?(?:\(s\))?|\b[tf]\d|€/),
    /[\s,|/(-]{1,3}(?:de |avec |dont |with )?$/,
  ),
  /m2 (?:pour|\|) $/,
);
/** The next fact of a card, or the end of a total: " | 81 m2", " 2 baths", " au total". */
const NEXT_FACT = matchAny(
  /^[\s,|/-]{1,3}(?:[3-9]\d|\d{3})(?:[.,]\d{1,2})? ?m2/,
  /^[\s,|/-]{1,3}[\d.]{1,3} ?ba(?:th|\b)/,
  /^ (?:au|in) total/,
);
/** "3 bedroom terraced house" */
const DWELLING_SUFFIX = joinPatterns(
  /^,? (?:(?!the )[a-z-]{1,14} ){0,3}/,
  matchAny(DWELLING, /home|property/),
);
/** The start of a text up to one fact of its title: "appartement renove - paris 6 - ". */
const TITLE_START = /^[^\n.:]{1,120} [-|] $/;

/** "with a separate one bedroom flat": a second dwelling. */
const ANNEX_PREFIX = /\b(?:self[- ]contained|separate|additional|(?:with|and|plus) an?) $/;

function isStatedTotal({ isField, noun, label, textBefore, textAfter }: Count): boolean {
  if (ANNEX_PREFIX.test(label)) return false;
  if (isField || (noun.startsWith('bed') && DWELLING_SUFFIX.test(textAfter))) return true;
  if (noun.startsWith('suite')) return false;
  if (NEXT_FACT.test(textAfter) || TITLE_START.test(textBefore)) return true;
  return PREVIOUS_FACT.test(textBefore) && !ANNEX.test(label);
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
    bedroomCounts.find(isStatedTotal)?.value ?? findListedBedrooms(text, bedroomCounts, roomCount)
  );
}
