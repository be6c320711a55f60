// The patterns of this directory read the output of `normalizeText`: lower case, no accents, "m2",
// and never two whitespace characters in a row. A pattern that scans the whole text has bounded
// repetitions only, which keeps the parsing time linear.

type PatternPart = string | RegExp;

function getSource(part: PatternPart): string {
  return typeof part === 'string' ? part : part.source;
}

/** Returns a pattern that matches `parts` one after the other. */
export function joinPatterns(...parts: PatternPart[]): RegExp {
  return new RegExp(parts.map((part) => `(?:${getSource(part)})`).join(''));
}

/** Returns a pattern that matches one of `parts`. */
export function matchAny(...parts: PatternPart[]): RegExp {
  return new RegExp(parts.map(getSource).join('|'));
}

/** Returns a pattern that matches one of `parts` as whole words. */
export function matchWords(...parts: PatternPart[]): RegExp {
  return joinPatterns(/\b/, matchAny(...parts), /\b/);
}

/** Returns a pattern that matches `part` 0 to `maxCount` times. */
export function repeatPattern(part: PatternPart, maxCount: number): RegExp {
  return new RegExp(`(?:${getSource(part)}){0,${maxCount}}`);
}

/** Returns a lookbehind that fails after one of `parts`. */
export function excludePrefixes(...parts: PatternPart[]): RegExp {
  return new RegExp(`(?<!${matchAny(...parts).source})`);
}

/** Returns a lookahead that fails before one of `parts`. */
export function excludeSuffixes(...parts: PatternPart[]): RegExp {
  return new RegExp(`(?!${matchAny(...parts).source})`);
}

/** Excludes a digit that continues a word or another number: "t3", "2/5", "3.5". */
export const NUMBER_START = /\b(?<!\d[.,'/])/;

/** "245 000", "1,076", "81,4". The thousands separator is the same throughout. */
export const NUMBER = joinPatterns(
  matchAny(
    ...[' ', "'", ',', '\\.'].map((separator) => `[1-9]\\d{0,2}(?:${separator}\\d{3}){1,3}`),
    /\d{1,9}/,
  ),
  /(?:[.,]\d{1,2})?(?![.,']?\d)/,
);

/** What stands between a field's name and its value: " : ", a space or a line break. */
export const FIELD_SEPARATOR = / ?[:=]?\s?/;

/**
 * Returns `part` as the capture group `name`. A literal cannot hold the group: React Native's Babel
 * preset may remove group names from a literal's `source`.
 */
export function captureGroup(name: string, part: PatternPart): RegExp {
  return new RegExp(`(?<${name}>${getSource(part)})`);
}
