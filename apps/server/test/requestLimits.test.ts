import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';

import { requestCode } from './support/ApiClient';
import { getOutcomes } from './support/getOutcomes';
import { startTestServer, type TestServer } from './support/startTestServer';

async function startLimitedServer(trustedProxies = ['loopback']) {
  const requestLimits = { requestsPerMinute: 1, signInRequestsPerMinute: 2 };
  const server = await startTestServer({ requestLimits, trustedProxies });
  onTestFinished(server.close);
  return server;
}

function sendPollWithoutToken(server: TestServer, clientAddress: string) {
  return fetch(`${server.url}/v1/searches`, { headers: { 'x-forwarded-for': clientAddress } });
}

test('returns 429 with Retry-After above the limit, before authenticating', async () => {
  const server = await startLimitedServer();
  await sendPollWithoutToken(server, '192.0.2.1');

  const response = await sendPollWithoutToken(server, '192.0.2.1');

  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('counts each forwarded address separately', async () => {
  const server = await startLimitedServer();
  await sendPollWithoutToken(server, '192.0.2.1');

  expect(await sendPollWithoutToken(server, '192.0.2.2')).toMatchObject({ status: 401 });
});

test('ignores the address that an untrusted proxy forwards', async () => {
  const server = await startLimitedServer([]);

  await sendPollWithoutToken(server, '192.0.2.1');

  await expect.poll(() => server.logLines.join('')).toContain('"ip":"127.0.0.1"');
});

test('limits the codes that one address requests for different emails', async () => {
  const server = await startLimitedServer();

  const responses = await Promise.all(
    range(3).map((index) =>
      fetch(`${server.url}/v1/auth/codes`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': '192.0.2.1' },
        body: JSON.stringify({ email: `user${index}@example.com`, locale: 'en' }),
      }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 429]);
});

test('does not limit the loopback address', async () => {
  const server = await startLimitedServer();

  const outcomes = await getOutcomes(range(3).map(() => requestCode(server)));

  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
});
