import { expect, test } from 'vitest';

import { signIn } from './support/ApiClient';
import { buildJpeg, buildPatch } from './support/factories';
import { createOwnedSearch, putFile } from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();

/** Returns the whole log, once it holds `expectedText`. */
async function waitForLog(expectedText: string) {
  const getLog = () => server.logLines.join('');
  await expect.poll(getLog).toContain(expectedText);
  return getLog();
}

test('logs a request as one JSON line', async () => {
  await fetch(`${server.url}/v1/articles?locale=en`);

  await waitForLog('/v1/articles');
  const entries = server.logLines.map((line) => JSON.parse(line));
  expect(entries.filter(({ route }) => route === '/v1/articles')).toMatchObject([
    { method: 'GET', statusCode: 200 },
  ]);
});

test('logs no email, sign-in code or token', async () => {
  const user = await signIn(server);
  await user.refreshSession();
  await user.get('/me');

  const log = await waitForLog('/v1/me');

  expect(log).not.toMatch(new RegExp(`\\b${server.getLastSignInCode(user.email)}\\b`));
  expect(
    [user.email, user.sessionToken, user.refreshToken].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});

test('logs no invitation code from a valid, an unknown or a malformed URL', async () => {
  for (const suffix of ['/extra', '%E0%A4%A', '']) {
    await fetch(`${server.url}/join/K7M2QX9P${suffix}`);
  }

  expect(await waitForLog('/join/:code')).not.toContain('K7M2QX9P');
});

test('logs no signature', async () => {
  const { owner, photo } = await createOwnedSearch(server);
  const { url } = await owner.post(`${photo.path}/upload-url`);

  await putFile(url, await buildJpeg());

  expect(await waitForLog('/v1/files/')).not.toContain(new URL(url).searchParams.get('signature'));
});

test('a failed query exposes its note text in neither the log nor the response', async () => {
  const { owner, visit } = await createOwnedSearch(server);
  await server.database.query("alter table visits add constraint no_notes check (notes = '')");

  const response = await owner.send('PATCH', visit.path, buildPatch({ notes: 'Door code 4821' }));

  expect(response.body).toEqual({ code: 'internal_error', message: 'internal server error' });
  expect(await waitForLog('no_notes')).not.toContain('Door code');
});
