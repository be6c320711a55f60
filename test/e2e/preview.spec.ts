import { expect, test } from './support/fixtures';

test('the preview keeps its options after a reload', async ({ openPhone }) => {
  const page = await openPhone('/', { scenario: 'empty', language: 'fr' });

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
});

test('the preview shows the app at phone width in a wide window', async ({ openPhone }) => {
  const page = await openPhone('/', { scenario: 'empty' });

  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();

  const tabBar = page.frameLocator('iframe').getByRole('tablist');
  expect(await tabBar.boundingBox()).toMatchObject({ width: 390 });
});
