/** At 4 bytes a character, this stays below the 255 bytes that file systems allow in a name. */
const MAX_TITLE_CHARACTER_COUNT = 60;

/** Keeps the words of `title`, which is a user's text and may contain anything. */
export function buildFileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return `${[...words].slice(0, MAX_TITLE_CHARACTER_COUNT).join('').trim()}.${extension}`;
}
