import type { Page } from '@playwright/test';

/** Returns an array that receives the page's uncaught exceptions and logged errors. */
export function collectPageErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs every failed request, including those that the app expects while offline.
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
  });
  return errors;
}
