import type { Page } from '@playwright/test';

/** Presses the buttons named `names`, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}
