import { expect, onTestFinished, test } from 'vitest';

import { requestCode } from './support/ApiClient';
import { startTestServer, type TestServer } from './support/startTestServer';

async function startLimitedServer(trustedProxies?: string[]) {
  const requestLimits = { requestsPerMinute: 1, signInRequestsPerMinute: 2 };
  const server = await startTestServer({ requestLimits, trustedProxies });
  onTestFinished(server.close);
  return server;
}

function sendPollWithoutToken(server: TestServer, clientAddress: string) {
  return fetch(`${server.url}/v1/searches`, { headers: { 'x-forwarded-for': clientAddress } });
}

test('returns 429 with Retry-After above the limit, before authenticating', async () => {
  const server = await startLimitedServer(['loopback']);
  await sendPollWithoutToken(server, '192.0.2.1');

  const response = await sendPollWithoutToken(server, '192.0.2.1');

  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test.each([
  { trustedProxies: ['loopback'], expectedStatus: 401 },
  { trustedProxies: undefined, expectedStatus: 429 },
])(
  'returns $expectedStatus for a second forwarded address when trustedProxies is $trustedProxies',
  async ({ trustedProxies, expectedStatus }) => {
    const server = await startLimitedServer(trustedProxies);
    await sendPollWithoutToken(server, '192.0.2.1');

    const response = await sendPollWithoutToken(server, '192.0.2.2');

    expect(response.status).toBe(expectedStatus);
  },
);

test('limits the codes that one address requests for different emails', async () => {
  const server = await startLimitedServer();
  await Promise.all([requestCode(server), requestCode(server)]);

  await expect(requestCode(server)).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});
