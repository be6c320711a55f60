import {
  type Article,
  ARTICLE_STAGES,
  LOCALES,
  recordIdSchema,
} from '@property-visit-notes/domain';
import { expect, test } from 'vitest';

import { SEED_ARTICLES } from '../src';

function countWords(markdown: string) {
  return markdown.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;
}

function extractUrls({ bodyMarkdown }: Article) {
  return [...bodyMarkdown.matchAll(/\]\((.+?)\)/g)].map(([, url]) => url);
}

function listArticles(locale: string) {
  return SEED_ARTICLES.filter((article) => article.locale === locale);
}

test.each(LOCALES)('has four articles per stage in %s', (locale) => {
  expect(listArticles(locale).map(({ stage }) => stage)).toEqual(
    ARTICLE_STAGES.flatMap((stage) => [stage, stage, stage, stage]),
  );
});

test('gives each article a distinct valid id', () => {
  expect(new Set(SEED_ARTICLES.map(({ id }) => recordIdSchema.parse(id))).size).toBe(24);
});

test('publishes the articles so that newest first is the reading order', () => {
  const dates = listArticles('en').map(({ publishedAt }) => publishedAt);

  expect([...new Set(dates)].sort().reverse()).toEqual(dates);
});

test.each(SEED_ARTICLES)(
  '$id has 300 to 500 words, with or without its sources',
  ({ bodyMarkdown }) => {
    expect(countWords(bodyMarkdown.replace(/## Source[^]*/, ''))).toBeGreaterThanOrEqual(300);
    expect(countWords(bodyMarkdown)).toBeLessThanOrEqual(500);
  },
);

test.each(SEED_ARTICLES)(
  '$id opens with a summary of at most 110 characters',
  ({ bodyMarkdown }) => {
    expect(bodyMarkdown).toMatch(/^\p{Lu}.{1,109}\n\n/u);
  },
);

test.each(SEED_ARTICLES.filter((article) => extractUrls(article).length > 0))(
  '$id dates its sources and says that they apply to France',
  ({ bodyMarkdown }) => {
    expect(bodyMarkdown).toMatch(/## Sources?\n\n.*France[^]* 20\d\d/);
  },
);

test('cites the same sources in both languages', () => {
  expect(listArticles('fr').map(extractUrls)).toEqual(listArticles('en').map(extractUrls));
});

test('leaves no breaking space around French punctuation or inside an amount', () => {
  const frenchText = listArticles('fr')
    .map(({ title, bodyMarkdown }) => `${title}\n${bodyMarkdown}`)
    .join('\n');

  expect(frenchText).not.toMatch(/ [:;?!»%€]|« |\d \d{3}/);
});
