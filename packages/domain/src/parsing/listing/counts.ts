import { findMentions, type Mention } from './mentions';
import {
  captureGroup,
  FIELD_SEPARATOR,
  joinPatterns,
  matchAny,
  matchWords,
  NUMBER_START,
  repeatPattern,
} from './patterns';
import { POSSIBILITY, POSSIBILITY_SUFFIX, ROOM_ADJECTIVE } from './vocabulary';

/** A number of rooms, bedrooms or bathrooms. */
export interface Count extends Mention {
  noun: string;
  value: number;
  /** True for "chambres : 3", false for "3 chambres". */
  isField: boolean;
}

const NUMBER_WORDS = [
  'une?|one',
  'deux|two',
  'trois|three',
  'quatre|four',
  'cinq|five',
  'six',
  'sept|seven',
  'huit|eight',
  '(?<!a |etat |tout )neuf|nine',
  'dix|ten',
].map((words) => matchWords(words));

const NOUN = joinPatterns(
  matchAny(
    'pieces?|pces?|rooms|chambres?|chbres?|chb?s?|cac|suites?|bed(?:room)?(?:s|ed)?|bds?|br',
    /(?<=\d ?)p(?!\.[a-z])|bath(?:room)?s?|salles? de bains?/,
  ),
  /\b(?:\(s\))?/,
);
const DIGITS = /\d{1,2}(?:[.,]5)?/;

/** "3 pieces", "trois belles chambres", "2-bed", and "3\npieces" where 3 is alone on its line. */
const NUMBER_THEN_NOUN = joinPatterns(
  NUMBER_START,
  captureGroup('leadingNumber', matchAny(DIGITS, ...NUMBER_WORDS)),
  /[ -]?|(?<=(?:^|\n)\d{1,2})(?<!(?:etage|surface)\n\d{1,2})\n/,
  captureGroup('adjectives', repeatPattern(joinPatterns(ROOM_ADJECTIVE, /,? /), 3)),
  captureGroup('trailingNoun', NOUN),
);
/** "pieces : 3", "nombre de chambres\n2", "bedrooms\n×3", but not "chambre 12 m2". */
const NOUN_THEN_NUMBER = joinPatterns(
  /\b(?<=^|\n|[\d|,.-] |(?:nombre|nb|nbre)\.? (?:de )?|of )/,
  captureGroup('leadingNoun', NOUN),
  // "chambre 2" names the second bedroom.
  /(?<!chambre|bedroom|bed|ch)|(?! ?\d)/,
  FIELD_SEPARATOR,
  /[x×]?/,
  captureGroup('trailingNumber', DIGITS),
  /(?![.,']?\d|[a-z']| (?:m2?|x|et|sq)\b)/,
);
// One pass over all the nouns pairs each number once: "pieces 3 chambres 2" has no "3 chambres".
const COUNT = matchAny(NUMBER_THEN_NOUN, NOUN_THEN_NUMBER);

/** The start of a range: "2 ou 3 chambres", "du studio au 5 pieces". */
const RANGE_START =
  /(?:\b\d|deux|trois|quatre|one|two|three|four)(?: (?:a|ou|et|to|or|and|&) |[-/]| \/ )$|\bdu \w{1,6} au $/;

/** Parses digits or a word of `NUMBER_WORDS`. */
export function parseCount(text: string): number {
  const wordIndex = NUMBER_WORDS.findIndex((words) => words.test(text));
  return wordIndex === -1 ? Number(text.replace(',', '.')) : wordIndex + 1;
}

/** False for a room that is only possible, and for the end of a range. */
export function isCertain({ label, textAfter }: Mention): boolean {
  return (
    !POSSIBILITY.test(label) && !RANGE_START.test(label) && !POSSIBILITY_SUFFIX.test(textAfter)
  );
}

/** Returns the counts that `text` states as facts, in order. */
export function findCounts(text: string): Count[] {
  return findMentions(text, COUNT)
    .filter(isCertain)
    .map((mention) => {
      const { leadingNumber, trailingNumber, leadingNoun, trailingNoun } = mention.groups;
      return {
        ...mention,
        noun: leadingNoun ?? trailingNoun ?? '',
        value: parseCount(leadingNumber ?? trailingNumber ?? ''),
        isField: leadingNoun !== undefined,
      };
    });
}
