import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import type { PreviewOptions } from '../../../apps/mobile/dev/browser/previewOptions';
import {
  startTestServer,
  type TestServer,
} from '../../../apps/server/test/support/startTestServer';
import { collectPageErrors } from './collectPageErrors';
import { openPreview } from './openPreview';

interface Fixtures {
  /** The real server, on a database, an SMTP server and a photo directory of this test's own. */
  server: TestServer;
  /** Opens the app with new, empty storage. An error on its page fails the test. */
  openPhone: (path?: string, options?: PreviewOptions) => Promise<Page>;
  /** Waits for an email to `address`, and returns the sign-in code of the latest one. */
  readSignInCode: (address: string) => Promise<string>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startTestServer({ isCorsEnabled: true });
    await provideFixture(server);
    await server.close();
  },

  async openPhone({ browser, server }, provideFixture) {
    const phones: { context: BrowserContext; errors: string[] }[] = [];
    await provideFixture(async (path = '/', options = {}) => {
      const context = await browser.newContext();
      const page = await context.newPage();
      phones.push({ context, errors: collectPageErrors(page) });
      await openPreview(page, path, { apiUrl: server.url, ...options });
      return page;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },

  async readSignInCode({ server }, provideFixture) {
    await provideFixture(async (address) => {
      await expect(() => server.getLastEmail(address)).toPass({ timeout: 20_000 });
      return server.getLastSignInCode(address);
    });
  },
});

export { expect };
