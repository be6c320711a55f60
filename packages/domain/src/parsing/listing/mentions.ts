import { maxBy } from 'es-toolkit';

const CONTEXT_LENGTH = 140;
/** No listing has more matches of one pattern; the limit bounds the work on other texts. */
const MAX_MENTION_COUNT = 80;

/** A full stop ends a sentence unless it abbreviates: "env. 50 m2", "ref. 123". */
const SENTENCE_END = /(?<!\b(?:env|approx|ref|hab|surf|ch|incl|excl|copro|prov))[.!?;] |\n/;
/** A line that names the value of the next line: "depot de garantie", but not "3 pieces". */
const LABEL_LINE = /^(?:m2|[^\d.!]){1,45}$|:$/;

/** One match of a pattern, with the words around it. */
export interface Mention {
  index: number;
  groups: Partial<Record<string, string>>;
  /** The words of the same sentence since the previous mention, or the label on the line above. */
  label: string;
  textBefore: string;
  textAfter: string;
  isAtLineStart: boolean;
}

function extractLabel(textBefore: string, previousMentionDistance: number): string {
  if (textBefore.endsWith('\n')) {
    const previousLine = textBefore.split('\n').at(-2) ?? '';
    return LABEL_LINE.test(previousLine) ? `${previousLine}\n` : '';
  }
  const startIndex = Math.max(textBefore.length - previousMentionDistance, 0);
  return textBefore.slice(startIndex).split(SENTENCE_END).at(-1) ?? '';
}

/** Returns the matches of `pattern` in the order of `text`. */
export function findMentions(text: string, pattern: RegExp): Mention[] {
  const mentions: Mention[] = [];
  let previousEndIndex = 0;
  // `matchAll` copies its pattern, and some Hermes versions drop the group names of a copy.
  const scanner = new RegExp(pattern.source, 'g');
  for (let match = scanner.exec(text); match !== null; match = scanner.exec(text)) {
    const endIndex = match.index + match[0].length;
    const textBefore = text.slice(Math.max(match.index - CONTEXT_LENGTH, 0), match.index);
    mentions.push({
      index: match.index,
      groups: match.groups ?? {},
      label: extractLabel(textBefore, match.index - previousEndIndex),
      textBefore,
      textAfter: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
      isAtLineStart: textBefore === '' || textBefore.endsWith('\n'),
    });
    if (mentions.length === MAX_MENTION_COUNT) break;
    previousEndIndex = endIndex;
  }
  return mentions;
}

/** Pairs of a category and the pattern that indicates it. */
export type CategoryPatterns<Category> = readonly (readonly [Category, RegExp])[];

/** Returns the first category of `patterns` that matches `text`. */
export function findCategory<Category>(
  text: string,
  patterns: CategoryPatterns<Category>,
): Category | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns the category whose match ends last in `label`; on a tie, the first of `patterns`. */
export function findNearestCategory<Category>(
  label: string,
  patterns: CategoryPatterns<Category>,
): Category | undefined {
  const matchingPatterns = patterns.filter(([, pattern]) => pattern.test(label));
  return maxBy(matchingPatterns, ([, pattern]) => findLastMatchEnd(label, pattern))?.[0];
}

function findLastMatchEnd(text: string, pattern: RegExp): number {
  const remainder = text.split(pattern).at(-1) ?? '';
  return text.length - remainder.length;
}
