import type { Page } from '@playwright/test';

import type { PreviewOptions } from '../../../apps/mobile/dev/browser/previewOptions';

const START_TIMEOUT_MS = 90_000;

/** Opens the browser preview at `path`, and resolves when the app has rendered. */
export async function openPreview(page: Page, path: string, options: PreviewOptions) {
  // Metro's sockets would reload the page when a source file changes during the test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  const separator = path.includes('?') ? '&' : '?';
  await page.goto(`${path}${separator}${new URLSearchParams(options)}`);
  await page.locator('#root > *').first().waitFor({ state: 'attached', timeout: START_TIMEOUT_MS });
}
