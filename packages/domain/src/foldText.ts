import { memoize } from 'es-toolkit';

/** The Latin, Greek and Cyrillic letters beyond ASCII, and the combining accents. */
const FOLDABLE_CHARACTER = /[\u00c0-\u1fff]/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/g;

/** The letters that Unicode normalization does not decompose. */
const ASCII_SPELLINGS: Record<string, string> = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ł: 'l' };

const foldCharacter = memoize(
  (character: string): string =>
    ASCII_SPELLINGS[character] ?? character.normalize('NFD').replace(COMBINING_ACCENT, ''),
);

/** Returns `text` in lower case and without accents: "Sacré-Cœur" gives "sacre-coeur". */
export function foldText(text: string): string {
  return text.toLowerCase().replace(FOLDABLE_CHARACTER, foldCharacter);
}
