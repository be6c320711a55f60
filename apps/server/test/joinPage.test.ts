import { expect, test } from 'vitest';

import { renderJoinPage } from '../src/templates/joinPage';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer({
  storeUrls: { playStoreUrl: 'https://example.com/app?id=notes&title="a"' },
});

async function getPage(code: string, acceptLanguage = 'en') {
  const headers = { 'accept-language': acceptLanguage };
  const response = await fetch(`${server.url}/join/${encodeURIComponent(code)}`, { headers });
  return { status: response.status, html: await response.text() };
}

test('links to the app with the normalized code', async () => {
  const { html } = await getPage('k7m2-qx9p');

  expect(html).toContain('href="propertyvisitnotes://join/K7M2QX9P"');
});

test.each([
  ['fr-FR,fr;q=0.9,en;q=0.8', 'Ouvrir dans l’application'],
  ['fr-CA', 'Ouvrir dans l’application'],
  ['de,en;q=0.5,fr;q=0.7', 'Ouvrir dans l’application'],
  ['en-GB,fr;q=0.9', 'Open in the app'],
  ['de', 'Open in the app'],
])('with Accept-Language %s, shows "%s"', async (acceptLanguage, expectedText) => {
  const { html } = await getPage('K7M2QX9P', acceptLanguage);

  expect(html).toContain(expectedText);
});

test('forbids scripts and framing', async () => {
  const { headers } = await fetch(`${server.url}/join/K7M2QX9P`);

  expect(headers.get('content-security-policy')).toMatch(
    /default-src 'none'.*frame-ancestors 'none'/,
  );
});

test('escapes a store link', async () => {
  const { html } = await getPage('K7M2QX9P');

  expect(html).toContain('href="https://example.com/app?id=notes&amp;title=&quot;a&quot;"');
});

test('omits the link of a store that is not configured', () => {
  expect(renderJoinPage('en', 'K7M2QX9P', {})).not.toMatch(/App Store|Google Play/);
});

test('explains a malformed code', async () => {
  const { status, html } = await getPage('K7M2');

  expect(status).toBe(404);
  expect(html).toContain('This link is incomplete');
});

test('does not repeat a malformed code', async () => {
  const { html } = await getPage('<b>markup</b>');

  expect(html).not.toContain('markup');
});
