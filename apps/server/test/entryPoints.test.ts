import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { ApiClient } from './support/ApiClient';
import { createTestResources, type TestResources } from './support/createTestResources';
import { buildPatch } from './support/factories';
import { holdSearchLock } from './support/holdLock';
import { createInvitation, createOwnedSearch } from './support/scenarios';
import { spawnServer } from './support/spawnServer';

async function createResources() {
  const resources = await createTestResources();
  onTestFinished(resources.releaseResources);
  return resources;
}

async function startProcess(
  scriptName: 'start' | 'dev',
  { environment, smtpServer }: TestResources,
) {
  const serverProcess = spawnServer(scriptName, environment);
  onTestFinished(async () => {
    await serverProcess.stop();
  });
  const url = await serverProcess.waitForUrl();
  return { ...serverProcess, url, getLastSignInCode: smtpServer.getLastSignInCode };
}

/** Returns the URL of a loopback listener that closes each connection. */
async function createUnreachableDatabaseUrl() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return `postgres://user:password@127.0.0.1:${(listener.address() as AddressInfo).port}/notes`;
}

test.each(['start', 'dev'] as const)(
  'the %s script prints one line naming DATABASE_URL when PostgreSQL is unreachable',
  async (scriptName) => {
    const { environment } = await createResources();

    const serverProcess = spawnServer(scriptName, {
      ...environment,
      DATABASE_URL: await createUnreachableDatabaseUrl(),
    });

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput()).toMatch(/^.*DATABASE_URL.*\n$/);
  },
);

describe('the start script', () => {
  test('exits and names each missing variable', async () => {
    const serverProcess = spawnServer('start', {});

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput().match(/\w+(?=: is required)/g)).toEqual([
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'PUBLIC_URL',
      'PHOTO_DIRECTORY',
      'SIGNING_SECRET',
    ]);
  });

  test('builds URLs from PUBLIC_URL, not from the Host header', async () => {
    const resources = await createResources();
    const { owner, search, photo } = await createOwnedSearch(
      await startProcess('start', resources),
    );

    const invitation = await createInvitation(owner, search);
    const upload = await owner.post(`${photo.path}/upload-url`);

    expect(new URL(invitation.url).origin).toBe(resources.environment.PUBLIC_URL);
    expect(new URL(upload.url).origin).toBe(resources.environment.PUBLIC_URL);
  });

  test('completes a running request after SIGTERM, then exits with code 0', async () => {
    const resources = await createResources();
    const server = await startProcess('start', resources);
    const { owner, search, visit } = await createOwnedSearch(server);
    const lock = await holdSearchLock(resources.database, search.id);
    const request = owner.patch(visit.path, buildPatch({ rooms: 5 }));
    await lock.waitUntilBlocked(1);

    const exitCode = server.stop();
    await server.waitForOutput(/shutting down/);
    await lock.commit();

    expect(await request).toMatchObject({ rooms: 5 });
    expect(await exitCode).toBe(0);
  });

  test('two processes start together on an empty database and share its sessions', async () => {
    const resources = await createResources();
    const [firstServer, secondServer] = await Promise.all([
      startProcess('start', resources),
      startProcess('start', resources),
    ]);

    const { owner, search } = await createOwnedSearch(firstServer);

    const secondClient = new ApiClient(secondServer.url, owner.sessionToken);
    expect(await secondClient.get(search.path)).toMatchObject({ id: search.id });
  });
});

describe('the dev script', () => {
  test('creates its database and prints a valid sign-in code', async () => {
    const resources = await createResources();
    await resources.database.dropDatabase();
    const server = await startProcess('dev', resources);
    const client = new ApiClient(server.url);
    const email = 'lea@example.com';

    await client.post('/auth/codes', { email, locale: 'en' });

    const code = await server.waitForOutput(/(?<=lea@example\.com: )\d{6}/);
    expect(await client.post('/auth/sessions', { email, code })).toMatchObject({ user: { email } });
  });

  test('allows cross-origin requests from loopback origins only', async () => {
    const server = await startProcess('dev', await createResources());
    const getAllowedOrigin = async (origin: string) => {
      const { headers } = await fetch(`${server.url}/v1/me`, { headers: { origin } });
      return headers.get('access-control-allow-origin');
    };

    expect(await getAllowedOrigin('http://localhost:8082')).toBe('http://localhost:8082');
    expect(await getAllowedOrigin('https://example.com')).toBeNull();
  });
});
