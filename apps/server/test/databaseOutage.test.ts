import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { runMaintenanceQuery } from '../dev/databaseAdministration';
import { buildPatch } from './support/factories';
import { getOutcomes } from './support/getOutcomes';
import { holdSearchLock } from './support/holdLock';
import { createOwnedSearch, createVisit } from './support/scenarios';
import { startTestServer, type TestServer } from './support/startTestServer';

async function startServerWithSearch() {
  const server = await startTestServer();
  onTestFinished(server.close);
  return { server, ...(await createOwnedSearch(server)) };
}

/** Affects only the database of this test. */
function dropConnections({ database }: TestServer) {
  return runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [database.name],
  );
}

async function refuseConnections(server: TestServer) {
  await runMaintenanceQuery(`alter database ${server.database.name} allow_connections false`);
  await dropConnections(server);
}

test('a write whose connection is dropped returns 503, and its retry succeeds', async () => {
  const { server, owner, search, visit } = await startServerWithSearch();
  const patch = buildPatch({ rooms: 5 });
  const lock = await holdSearchLock(server.database, search.id);
  const request = owner.send('PATCH', visit.path, patch);
  await lock.waitUntilBlocked(1);

  const [{ pid }] = await lock.listBlockedConnections();
  await server.database.query('select pg_terminate_backend($1)', [pid]);

  expect(await request).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  await lock.commit();
  expect(await owner.patch(visit.path, patch)).toMatchObject({ rooms: 5 });
});

test('recovers after PostgreSQL repeatedly drops every connection under load', async () => {
  const { server, owner, search } = await startServerWithSearch();
  const sendWrites = () => getOutcomes(range(12).map(() => createVisit(owner, search)));

  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    const [outcomes] = await Promise.all([sendWrites(), dropConnections(server)]);
    expect(['ok', 'service_unavailable']).toEqual(expect.arrayContaining(outcomes));
  }

  await expect.poll(sendWrites).toEqual(Array(12).fill('ok'));
});

test('a session gets 503, not 401, while the database refuses connections', async () => {
  const { server, owner } = await startServerWithSearch();

  await refuseConnections(server);

  const outcomes = await getOutcomes([owner.get('/searches'), owner.refreshSession()]);
  expect(outcomes).toEqual(['service_unavailable', 'service_unavailable']);
});

test('the health check returns 200 while the database answers', async () => {
  const { server } = await startServerWithSearch();
  expect(await fetch(`${server.url}/health`)).toMatchObject({ status: 200 });
});

test('the health check returns 503 while the database refuses connections', async () => {
  const { server } = await startServerWithSearch();

  await refuseConnections(server);

  expect(await fetch(`${server.url}/health`)).toMatchObject({ status: 503 });
});
