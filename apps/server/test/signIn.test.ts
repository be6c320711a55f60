import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../src/time';
import { ApiClient, requestCode, signIn } from './support/ApiClient';
import { dumpDatabase } from './support/dumpDatabase';
import { getOutcomes } from './support/getOutcomes';
import { startSuiteServer } from './support/startSuiteServer';
import { startTestServer } from './support/startTestServer';
import { TestClock } from './support/TestClock';

const clock = new TestClock();
const server = await startSuiteServer({ clock });
const client = new ApiClient(server.url);

const SIGN_IN_FAILED = { status: 401, code: 'sign_in_failed' };

const generateEmail = () => `${randomUUID()}@example.com`;
const sendCodeRequest = (email: string, locale = 'en') =>
  client.send('POST', '/auth/codes', { email, locale });
const verifyCode = (credentials: object) => client.post('/auth/sessions', credentials);

function sendIncorrectCodes(
  { email, code }: { email: string; code: string },
  attemptCount: number,
) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  return getOutcomes(range(attemptCount).map(() => verifyCode({ email, code: incorrectCode })));
}

describe('requesting a code', () => {
  test.each([
    { locale: 'en', expectedSubject: /^\d{6} is your .* sign-in code$/ },
    { locale: 'fr', expectedSubject: /^\d{6} est votre code de connexion/ },
  ])('sends the email in the locale $locale', async ({ locale, expectedSubject }) => {
    const email = generateEmail();

    await sendCodeRequest(email, locale);

    expect(server.getLastEmail(email)).toMatchObject({
      subject: expect.stringMatching(expectedSubject),
      html: expect.stringContaining(server.getLastSignInCode(email)),
    });
  });

  test('responds identically for a known and an unknown email', async () => {
    const user = await signIn(server);

    const responses = [await sendCodeRequest(user.email), await sendCodeRequest(generateEmail())];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  test('stores neither the code nor the email', async () => {
    const { email, code } = await requestCode(server);

    expect(await dumpDatabase(server.database)).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  test('sends 5 codes for 8 concurrent requests', async () => {
    const email = generateEmail();

    const responses = await Promise.all(range(8).map(() => sendCodeRequest(email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      204, 204, 204, 204, 204, 429, 429, 429,
    ]);
  });

  test('sets Retry-After to the time at which the oldest code leaves the window', async () => {
    const email = generateEmail();
    await Promise.all(range(5).map(() => sendCodeRequest(email)));
    clock.advanceMs(45 * MS_PER_MINUTE);

    const response = await sendCodeRequest(email);

    expect(response.headers.get('retry-after')).toBe('900');
  });

  test('sets Retry-After to the longer delay when both limits are reached', async () => {
    const email = generateEmail();
    for (const hourCount of [1, 1, 21.5, 0]) {
      await Promise.all(range(5).map(() => requestCode(server, email)));
      clock.advanceMs(hourCount * MS_PER_HOUR);
    }

    const response = await sendCodeRequest(email);

    expect(response.headers.get('retry-after')).toBe('3600');
  });

  test('refuses the 21st code of a day', async () => {
    const email = generateEmail();
    for (let hourIndex = 0; hourIndex < 4; hourIndex += 1) {
      await Promise.all(range(5).map(() => requestCode(server, email)));
      clock.advanceMs(MS_PER_HOUR);
    }

    await expect(requestCode(server, email)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('returns 503 during an SMTP outage without using up the hourly limit', async () => {
    const mailer = { sendEmail: () => Promise.reject(new Error('connection refused')) };
    const failingServer = await startTestServer({ mailer });
    onTestFinished(failingServer.close);
    const email = generateEmail();
    await getOutcomes(range(5).map(() => requestCode(failingServer, email)));

    await expect(requestCode(failingServer, email)).rejects.toMatchObject({ status: 503 });
  });
});

describe('verifying a code', () => {
  test('creates an account with no display name, in the locale of the request', async () => {
    const email = generateEmail();
    await sendCodeRequest(email, 'fr');

    const { user } = await verifyCode({ email, code: server.getLastSignInCode(email) });

    expect(user).toMatchObject({ email, displayName: '', locale: 'fr' });
  });

  test('finds the same account whatever the case and spacing of the input', async () => {
    const user = await signIn(server);
    const { code } = await requestCode(server, user.email);

    const session = await verifyCode({
      email: ` ${user.email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(session.user.id).toBe(user.id);
  });

  test.each([
    { ageMs: 10 * MS_PER_MINUTE - 1, expectedOutcome: 'ok' },
    { ageMs: 10 * MS_PER_MINUTE, expectedOutcome: 'sign_in_failed' },
  ])(
    'gives $expectedOutcome for a code that is $ageMs ms old',
    async ({ ageMs, expectedOutcome }) => {
      const credentials = await requestCode(server);
      clock.advanceMs(ageMs);

      expect(await getOutcomes([verifyCode(credentials)])).toEqual([expectedOutcome]);
    },
  );

  test('rejects a code that was already used', async () => {
    const credentials = await requestCode(server);
    await verifyCode(credentials);

    await expect(verifyCode(credentials)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test('accepts one of two concurrent uses of a code', async () => {
    const credentials = await requestCode(server);

    const outcomes = await getOutcomes([verifyCode(credentials), verifyCode(credentials)]);

    expect(outcomes).toEqual(['ok', 'sign_in_failed']);
  });

  test.each([
    { attemptCount: 4, expectedOutcome: 'ok' },
    { attemptCount: 5, expectedOutcome: 'sign_in_failed' },
  ])(
    'gives $expectedOutcome after $attemptCount concurrent incorrect attempts',
    async ({ attemptCount, expectedOutcome }) => {
      const credentials = await requestCode(server);
      await sendIncorrectCodes(credentials, attemptCount);

      expect(await getOutcomes([verifyCode(credentials)])).toEqual([expectedOutcome]);
    },
  );

  test('rejects the code of another email', async () => {
    const { code } = await requestCode(server);

    await expect(verifyCode({ email: generateEmail(), code })).rejects.toMatchObject(
      SIGN_IN_FAILED,
    );
  });

  test('accepts the first code after a second one was sent', async () => {
    const credentials = await requestCode(server);
    await requestCode(server, credentials.email);

    await expect(verifyCode(credentials)).resolves.toHaveProperty('sessionToken');
  });

  test('rejects the first code after the second one was used', async () => {
    const credentials = await requestCode(server);
    await signIn(server, credentials.email);

    await expect(verifyCode(credentials)).rejects.toMatchObject(SIGN_IN_FAILED);
  });
});
