import { expect, test } from 'vitest';

import { MS_PER_HOUR } from '../src/time';
import { ApiClient, signIn } from './support/ApiClient';
import { dumpDatabase } from './support/dumpDatabase';
import { startSuiteServer } from './support/startSuiteServer';
import { TestClock } from './support/TestClock';

const clock = new TestClock();
const server = await startSuiteServer({ clock });

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

function sendRefresh(refreshToken: string) {
  return new ApiClient(server.url).post('/auth/refresh', { refreshToken });
}

test.each(['sessionToken', 'refreshToken'] as const)('does not store the %s', async (tokenName) => {
  const user = await signIn(server);

  expect(await dumpDatabase(server.database)).not.toContain(user[tokenName]);
});

test.each(['/me', '/searches'])('%s rejects a session token after one hour', async (path) => {
  const user = await signIn(server);
  clock.advanceMs(MS_PER_HOUR);

  await expect(user.get(path)).rejects.toMatchObject(UNAUTHORIZED);
});

test('a refresh replaces an expired session token', async () => {
  const user = await signIn(server);
  clock.advanceMs(MS_PER_HOUR);

  await user.refreshSession();

  expect(await user.get('/me')).toMatchObject({ id: user.id });
});

test('accepts a refresh token again after a dropped response', async () => {
  const user = await signIn(server);
  await sendRefresh(user.refreshToken);

  await user.refreshSession();

  expect(await user.get('/me')).toMatchObject({ id: user.id });
});

test('a delayed duplicate of a refresh leaves the received successor valid', async () => {
  const { refreshToken } = await signIn(server);
  const successor = await sendRefresh(refreshToken);

  await sendRefresh(refreshToken);

  await expect(sendRefresh(successor.refreshToken)).resolves.toHaveProperty('sessionToken');
});

test('rejects a refresh token once its successor was used', async () => {
  const { refreshToken } = await signIn(server);
  const successor = await sendRefresh(refreshToken);

  await sendRefresh(successor.refreshToken);

  await expect(sendRefresh(refreshToken)).rejects.toMatchObject(UNAUTHORIZED);
});

test('rejects a refresh token that was not used for 180 days', async () => {
  const user = await signIn(server);
  clock.advanceDays(180);

  await expect(user.refreshSession()).rejects.toMatchObject(UNAUTHORIZED);
});

test('each refresh extends the session', async () => {
  const user = await signIn(server);
  clock.advanceDays(179);
  await user.refreshSession();
  clock.advanceDays(179);

  await expect(sendRefresh(user.refreshToken)).resolves.toHaveProperty('sessionToken');
});

test('signing out invalidates both tokens', async () => {
  const user = await signIn(server);

  await user.delete('/auth/session');

  await expect(user.get('/me')).rejects.toMatchObject(UNAUTHORIZED);
  await expect(user.refreshSession()).rejects.toMatchObject(UNAUTHORIZED);
});

test('signing out leaves the session of another phone valid', async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.email);

  await firstPhone.delete('/auth/session');

  expect(await secondPhone.get('/me')).toMatchObject({ id: firstPhone.id });
});

test('a profile update changes only the fields that it names', async () => {
  const user = await signIn(server);
  await user.patch('/me', { displayName: 'Léa' });

  await user.patch('/me', { locale: 'fr' });

  expect(await user.get('/me')).toMatchObject({ displayName: 'Léa', locale: 'fr' });
});
