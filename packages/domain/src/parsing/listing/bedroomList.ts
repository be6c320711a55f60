import { maxBy } from 'es-toolkit';

import { type Entry, findEntries } from './bedroomEntries';
import type { Count } from './counts';
import { joinPatterns } from './patterns';
import { ADDITIONAL, LEVEL } from './vocabulary';

/** "deux autres chambres", "une chambre supplementaire" */
const ADDITIONAL_ENTRY = joinPatterns(/^(?:\w{1,12} ){1,3}/, ADDITIONAL);
/** "2 chambres en bas", "2 chambres a l'etage" */
const LEVEL_SUFFIX = joinPatterns(/^ (?:au |a l'|en )?/, LEVEL);
/** The other rooms of a description that goes from room to room. */
const OTHER_ROOM = /\b(?:entree|sejour|salon|cuisine|piece de vie|hall|lounge|kitchen)\b/;
/** The end of a sentence, the start of a sublist, or a line too long to be a list item. */
const LIST_END = /[.!]\s|\bdont\b|\n[^]{100}/;

function sumEntries(entries: Entry[]): number {
  return entries.reduce(
    (total, { value, isOrdinal }) => (isOrdinal ? Math.max(total, value) : total + value),
    0,
  );
}

/** True when `entry` is on another level than `previous`, or is another item of the same list. */
function isDistinct(text: string, previous: Entry, entry: Entry): boolean {
  const textBetween = text.slice(previous.index, entry.index);
  const isSameList = !LIST_END.test(textBetween);
  const isAdditional = entry.isOrdinal === true || ADDITIONAL_ENTRY.test(text.slice(entry.index));
  return isAdditional || isSameList || LEVEL.test(textBetween);
}

/** True when `entry` comes before the description of the levels and of the other rooms. */
function isIntroduction(text: string, { index, value, textBefore, textAfter }: Entry): boolean {
  const isOnLevel = LEVEL.test(textBefore) || LEVEL_SUFFIX.test(textAfter);
  return value > 1 && !isOnLevel && !OTHER_ROOM.test(text.slice(0, index));
}

/** Returns the count that two or more smaller entries add up to: "5 chambres", then 2 and 3. */
function findSummary(entries: Entry[]): number | undefined {
  const summary = maxBy(
    entries.filter(({ isOrdinal }) => !isOrdinal),
    ({ value }) => value,
  );
  if (summary === undefined || LEVEL.test(summary.label)) return undefined;
  const details = entries.filter(({ value, isOrdinal }) => value < summary.value || isOrdinal);
  return sumEntries(details) === summary.value ? summary.value : undefined;
}

/** Returns the sum of `entries` if they name distinct bedrooms and leave a living room. */
function findEnumeratedTotal(
  text: string,
  entries: Entry[],
  roomCount = Infinity,
): number | undefined {
  const total = sumEntries(entries);
  const isEnumeration = entries.every((entry, index) => {
    const previous = entries[index - 1];
    return previous === undefined || isDistinct(text, previous, entry);
  });
  return isEnumeration && total < roomCount ? total : undefined;
}

/** True when equal `entries` name the same bedrooms: added up, they would leave no living room. */
function isRepetition(text: string, entries: Entry[], roomCount: number | undefined): boolean {
  if (new Set(entries.map(({ value }) => value)).size > 1) return false;
  const isOneSentence = !/[.!\n]/.test(text.slice(entries[0]?.index, entries.at(-1)?.index));
  if (isOneSentence) return false;
  if (roomCount !== undefined) return sumEntries(entries) >= roomCount;
  return entries.every(({ value, textBefore }) => value > 1 && !LEVEL.test(textBefore));
}

/** Returns the number of bedrooms of a description that has one or more entries. */
export function findListedBedrooms(
  text: string,
  counts: Count[],
  roomCount: number | undefined,
): number | undefined {
  const entries = findEntries(text, counts);
  const [first, ...details] = entries;
  if (first === undefined) return undefined;
  if (details.length === 0) return first.isOrdinal ? undefined : first.value;

  const summary = findSummary(entries);
  if (summary !== undefined) return summary;
  const isFirstLargest = details.every(({ value }) => value <= first.value);
  if (isFirstLargest && isIntroduction(text, first)) return first.value;
  const repeatedCount = isRepetition(text, entries, roomCount) ? first.value : undefined;
  return findEnumeratedTotal(text, entries, roomCount) ?? repeatedCount;
}
