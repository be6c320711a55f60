import { matchAny, matchWords } from './patterns';

const ORDINAL_WORDS = [
  'premiere?|first',
  'deuxieme|seconde?',
  'troisieme|third',
  'quatrieme|fourth',
  'cinquieme|fifth',
  'sixieme|sixth',
  'septieme|seventh',
  'huitieme|eighth',
  'neuvieme|ninth',
  'dixieme|tenth',
  'onzieme|eleventh',
  'douzieme|twelfth',
].map((words) => matchWords(words));

/** "4eme", "1er", "2nd", "troisieme", and "1?" where a portal lost the superscript. */
export const ORDINAL = matchAny(
  /\d{1,3} ?-?(?:i?eme|i?ere?|em|e|[°?]|st|nd|rd|th)/,
  ...ORDINAL_WORDS,
);

/** Parses a match of `ORDINAL`, or digits alone. */
export function parseOrdinal(text: string): number {
  const wordIndex = ORDINAL_WORDS.findIndex((words) => words.test(text));
  return wordIndex === -1 ? Number.parseInt(text, 10) : wordIndex + 1;
}
