import type { Article } from '@property-visit-notes/domain';
import { SEED_ARTICLES } from '@property-visit-notes/seed-articles';
import { describe, expect, onTestFinished, test } from 'vitest';

import { ApiClient } from './support/ApiClient';
import { readArticleStatements } from './support/readArticleStatements';
import { startSuiteServer } from './support/startSuiteServer';
import { startTestServer } from './support/startTestServer';
import { TestClock } from './support/TestClock';

const statements = readArticleStatements();

async function startArticleServer() {
  const clock = new TestClock();
  // Ahead of PostgreSQL's `now()`, which dates an article by default.
  clock.advanceDays(1);
  const server = await startTestServer({ clock });
  onTestFinished(server.close);

  const listArticles = (locale = 'en'): Promise<Article[]> =>
    new ApiClient(server.url).get(`/articles?locale=${locale}`);
  const findExampleArticle = async () =>
    (await listArticles()).find(({ id }) => id === 'second-visit-en');
  return { ...server, clock, listArticles, findExampleArticle };
}

describe('starter articles', () => {
  test.each(['fr', 'en'])('a new database serves those of the locale %s', async (locale) => {
    const server = await startArticleServer();

    expect(await server.listArticles(locale)).toEqual(
      SEED_ARTICLES.filter((article) => article.locale === locale),
    );
  });

  test.each([
    { change: 'an edit', statement: "update articles set title = 'Edited'" },
    { change: 'a withdrawal', statement: "delete from articles where stage = 'before'" },
  ])('a restart does not undo $change', async ({ statement }) => {
    const server = await startArticleServer();
    await server.database.query(statement);
    const changedArticles = await server.listArticles();

    await server.restart();

    expect(await server.listArticles()).toEqual(changedArticles);
  });
});

describe('the statements of docs/server.md', () => {
  test('publish an article', async () => {
    const server = await startArticleServer();

    await server.database.query(statements.publish);

    expect(await server.findExampleArticle()).toMatchObject({
      stage: 'after',
      title: 'Go back for a second visit',
    });
  });

  test('edit an article', async () => {
    const server = await startArticleServer();
    await server.database.query(statements.publish);

    await server.database.query(statements.edit);

    expect(await server.findExampleArticle()).toMatchObject({
      title: 'Make the most of a second visit',
    });
  });

  test('hide an article until its publication date', async () => {
    const server = await startArticleServer();
    await server.database.query(statements.publish);

    await server.database.query(statements.schedule);

    expect(await server.findExampleArticle()).toBeUndefined();
    server.clock.advanceDays(7);
    expect(await server.findExampleArticle()).toBeDefined();
  });

  test('withdraw an article', async () => {
    const server = await startArticleServer();
    await server.database.query(statements.publish);

    await server.database.query(statements.withdraw);

    expect(await server.findExampleArticle()).toBeUndefined();
  });
});

test.each([
  { state: 'unchanged', statement: 'select', expectedStatus: 304 },
  { state: 'changed', statement: statements.publish, expectedStatus: 200 },
])(
  'returns $expectedStatus for the ETag of a list that is $state',
  async ({ statement, expectedStatus }) => {
    const server = await startArticleServer();
    const url = `${server.url}/v1/articles?locale=en`;
    const { headers } = await fetch(url);
    await server.database.query(statement);

    const response = await fetch(url, { headers: { 'if-none-match': headers.get('etag') ?? '' } });

    expect(response.status).toBe(expectedStatus);
  },
);

describe('constraints', async () => {
  const { database } = await startSuiteServer();

  test.each([
    ["locale = 'de'", 'enum locale'],
    ["stage = 'later'", 'enum article_stage'],
    ["title = ' '", 'articles_title_is_not_blank'],
    ["body_markdown = ''", 'articles_body_is_not_blank'],
    ["id = id || '/'", 'articles_id_is_url_safe'],
    ["published_at = '-infinity'", 'articles_published_at_is_finite'],
  ])('reject %s', async (assignment, expectedMessage) => {
    await expect(database.query(`update articles set ${assignment}`)).rejects.toThrow(
      expectedMessage,
    );
  });
});
