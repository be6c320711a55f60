import { decodeHTMLStrict } from 'entities/decode';
import { lexer, type MarkedToken, type Token } from 'marked';

const WORDS_PER_MINUTE = 200;
const MAX_SUMMARY_WORD_COUNT = 24;

/** marked's `Token` also covers the tokens of extensions, and none is installed. */
export function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** Returns an inline token's text without its formatting. HTML stays as it was typed. */
export function getPlainText(token: MarkedToken): string {
  if ('tokens' in token && token.tokens)
    return narrowTokens(token.tokens).map(getPlainText).join('');
  // marked leaves named entities encoded, and keeps the line breaks of wrapped source text.
  if (token.type === 'text') return decodeHTMLStrict(token.text).replace(/ ?\n */g, ' ');
  if (token.type === 'br') return '\n';
  return 'text' in token ? token.text : token.raw;
}

/** Returns a link's URL, or null unless it is HTTPS. Android matches only a lower-case scheme. */
export function parseHttpsUrl(href: string): string | null {
  const url = decodeHTMLStrict(href).replace(/^https:/i, 'https:');
  return url.startsWith('https://') ? url : null;
}

/** Returns the start of the first paragraph as plain text; empty when there is no paragraph. */
export function extractSummary(markdown: string): string {
  const paragraph = narrowTokens(lexer(markdown)).find(({ type }) => type === 'paragraph');
  const words = paragraph ? getPlainText(paragraph).split(/[ \n]+/) : [];
  const summary = words.slice(0, MAX_SUMMARY_WORD_COUNT).join(' ');
  return words.length > MAX_SUMMARY_WORD_COUNT ? `${summary}…` : summary;
}

export function estimateReadingMinutes(markdown: string): number {
  return Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE);
}
