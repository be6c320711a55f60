import { expect, test } from 'vitest';

import { failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';
import { SyncPhone } from './support/SyncPhone';

const server = await startSyncServer();

async function publishArticle(articleId: string) {
  server.clock.advanceMs(1000);
  await server.database.query(
    `INSERT INTO articles (id, locale, stage, title, body_markdown, published_at)
     VALUES ($1, 'en', 'after', 'Planning the move', 'Book the van early.', $2)`,
    [articleId, new Date(server.clock.getTime())],
  );
}

async function createRefreshedPhone() {
  const phone = await SyncPhone.create(server);
  expect(await phone.stores.articles.refreshList()).toMatchObject({ ok: true });
  return phone;
}

test('an article published by SQL reaches a phone without an account, and is listed first', async () => {
  const { articles } = (await createRefreshedPhone()).stores;
  await publishArticle('newly-published');

  await articles.refreshList();

  expect(articles.list[0]).toMatchObject({ id: 'newly-published', title: 'Planning the move' });
});

test('an edit made by SQL replaces the cached article', async () => {
  const { articles } = (await createRefreshedPhone()).stores;
  await server.database.query(
    `UPDATE articles SET body_markdown = 'Revised.' WHERE id = 'offer-en'`,
  );

  await articles.refreshList();

  expect(articles.getArticle('offer-en')?.bodyMarkdown).toBe('Revised.');
});

test('a starter article withdrawn by SQL leaves the phone, also after a restart', async () => {
  const phone = await createRefreshedPhone();
  expect(phone.stores.articles.getArticle('budget-en')).toBeDefined();
  await server.database.query(`DELETE FROM articles WHERE id = 'budget-en'`);

  await phone.stores.articles.refreshList();
  await phone.launchApp();

  expect(phone.stores.articles.getArticle('budget-en')).toBeUndefined();
});

test('a fetched article is readable after an offline restart', async () => {
  await publishArticle('read-offline');
  const phone = await createRefreshedPhone();
  phone.network.defaultInterceptor = failRequest;

  await phone.launchApp();
  const result = await phone.stores.articles.refreshList();

  expect(result).toMatchObject({ failure: { kind: 'unreachable' } });
  expect(phone.stores.articles.getArticle('read-offline')?.bodyMarkdown).toBe(
    'Book the van early.',
  );
});
