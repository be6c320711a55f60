import { expect, test } from 'vitest';

import { FakeBackend } from '../../dev/fakes/backend/FakeBackend';
import { createFakeRemoteServices } from '../../dev/fakes/createFakeRemoteServices';
import { openStores } from '../../src/stores/openStores';
import { createDeviceServices } from '../support/createDeviceServices';
import { buildArticle } from '../support/factories';

async function openPhone() {
  const deviceServices = await createDeviceServices();
  const backend = new FakeBackend(deviceServices.clock);
  const services = { ...deviceServices, ...createFakeRemoteServices(backend, deviceServices) };
  return { backend, services, ...(await openStores(services)) };
}

test('lists the starter articles before any refresh', async () => {
  const { articles } = await openPhone();

  expect(articles.list.map(({ locale }) => locale)).toEqual(Array(12).fill('en'));
});

test('lists a newly published article first', async () => {
  const { articles, backend } = await openPhone();
  backend.articles = [...backend.articles, buildArticle()];

  await articles.refreshList();

  expect(articles.list[0]).toEqual(buildArticle());
});

test('keeps the fetched articles after a restart', async () => {
  const { articles, backend, services } = await openPhone();
  backend.articles = [buildArticle()];
  await articles.refreshList();

  const restartedStores = await openStores(services);

  expect(restartedStores.articles.list).toEqual([buildArticle()]);
});

test('stays empty after a restart when every article was withdrawn', async () => {
  const { articles, backend, services } = await openPhone();
  backend.articles = [];
  await articles.refreshList();

  const restartedStores = await openStores(services);

  expect(restartedStores.articles.list).toEqual([]);
});

test('keeps the same list when the ETag still matches', async () => {
  const { articles, backend } = await openPhone();
  backend.articles = [buildArticle()];
  await articles.refreshList();
  const [cachedArticle] = articles.list;
  backend.articles = [buildArticle()];

  await articles.refreshList();

  expect(articles.list[0]).toBe(cachedArticle);
});

test('keeps the cached articles when the server is unreachable', async () => {
  const { articles, backend } = await openPhone();
  backend.articles = [buildArticle()];
  await articles.refreshList();
  backend.isReachable = false;

  const result = await articles.refreshList();

  expect(result).toEqual({ ok: false, failure: { kind: 'unreachable' } });
  expect(articles.list).toEqual([buildArticle()]);
});

test('caches a response under its own locale when the language changes during the request', async () => {
  const { articles, device } = await openPhone();

  const pendingRefresh = articles.refreshList();
  device.updateState({ locale: 'fr' });
  await pendingRefresh;

  expect(articles.list.map(({ locale }) => locale)).toEqual(Array(12).fill('fr'));
});
