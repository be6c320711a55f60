import { sortBy } from 'es-toolkit';

import { type Count, isCertain, parseCount } from './counts';
import { findMentions, type Mention } from './mentions';
import { ORDINAL, parseOrdinal } from './ordinals';
import { captureGroup, excludeSuffixes, joinPatterns, matchAny, repeatPattern } from './patterns';
import { ROOM_ADJECTIVE } from './vocabulary';

/** One or more bedrooms that a description names. */
export interface Entry extends Mention {
  value: number;
  /** True when `value` is a rank, as in "troisieme chambre", and not a quantity. */
  isOrdinal?: boolean;
}

const ADJECTIVES = repeatPattern(joinPatterns(ROOM_ADJECTIVE, ' '), 2);
/** "une deuxieme chambre", "a third double bedroom" */
const RANKED_BEDROOM = joinPatterns(
  /\b/,
  captureGroup('ordinal', ORDINAL),
  ' ',
  ADJECTIVES,
  /(?:chambre|suite|bedroom)\b/,
);
/** The heading "chambre 2" or "bedroom two", but not "chambre 9 m2". */
const NUMBERED_BEDROOM = joinPatterns(
  /(?<=\n|[,.:|-] )(?:chambre|bedroom) /,
  captureGroup('number', /(?:[1-9]|one|two|three|four|five|six)\b/),
  excludeSuffixes(/[.,']\d/, / ?(?:m2?|x)\b/, ' bath'),
);
const MAIN_BEDROOM = /\b(?:master|main|principal) bedroom|\bla chambre principale/;
/** "a master bedroom" adds a bedroom, whereas "the master bedroom" may already be counted. */
const NEW_MAIN_BEDROOM = joinPatterns(/\ba (?:\w{1,12} )?/, MAIN_BEDROOM);
const LIST_ITEM_START = /\b(?<=\n|[,:;|] ?|\s- ?|\bet |\ba )|\b(?<=\bet la )(?=suite)/;
/** "sejour, chambre, cuisine", but not "chambre/bureau". */
const UNCOUNTED_BEDROOM = joinPatterns(
  LIST_ITEM_START,
  ADJECTIVES,
  /(?:chambre|suite parentale|bedroom)\b/,
  excludeSuffixes(/\(s\)/, / ?\//, ' ou '),
);
const SINGLE_BEDROOM = matchAny(
  RANKED_BEDROOM,
  NUMBERED_BEDROOM,
  NEW_MAIN_BEDROOM,
  captureGroup('mainBedroom', MAIN_BEDROOM),
  UNCOUNTED_BEDROOM,
);

/** "4 chambres dont une suite", "3 chambres : une chambre sur rue": already counted. */
const SUBSET_PREFIX = matchAny(
  /\b(?:dont|including|parmi)\b[^,.;)\n]{0,60}$/,
  /(?:chambres|bedrooms)(?: ?: | \(| avec | with )$/,
);
/** "un bureau ou une chambre" */
const ALTERNATIVE_PREFIX = /\b(?:ou|or|faire|office de) (?:une |a )?$/;

function parseSingleBedroom(mention: Mention): Entry {
  const { ordinal, number, mainBedroom } = mention.groups;
  if (ordinal !== undefined) return { ...mention, value: parseOrdinal(ordinal), isOrdinal: true };
  if (number !== undefined) return { ...mention, value: parseCount(number), isOrdinal: true };
  return { ...mention, value: 1, isOrdinal: mainBedroom !== undefined };
}

function isSubset({ textBefore, value }: Entry, previousEntries: Entry[]): boolean {
  return SUBSET_PREFIX.test(textBefore) && previousEntries.some((entry) => entry.value > value);
}

/** Returns `counts` and the bedrooms that have no count, in the order of `text`. */
export function findEntries(text: string, counts: Count[]): Entry[] {
  const singleBedrooms = findMentions(text, SINGLE_BEDROOM)
    .filter(isCertain)
    .map(parseSingleBedroom);
  return sortBy<Entry>([...counts, ...singleBedrooms], ['index'])
    .filter(({ textBefore }) => !ALTERNATIVE_PREFIX.test(textBefore))
    .filter((entry, index, entries) => !isSubset(entry, entries.slice(0, index)));
}
