import type { Page } from '@playwright/test';

import { choosePhotos } from './support/choosePhotos';
import { expect, test } from './support/fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Fills in the open Visit editor, saves it, and leaves Visit detail. */
async function recordVisit(
  page: Page,
  textsByLabel: Record<string, string>,
  starsByCriterionName: Record<string, number>,
) {
  for (const [name, text] of Object.entries({ ...textsByLabel, Floor: '3', Rooms: '2' })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await pressButton(page, 'Rate');
  await expect(page.getByRole('heading', { name: 'My ratings' })).toBeInViewport();
  for (const [name, stars] of Object.entries(starsByCriterionName)) {
    await page.getByRole('slider', { name }).getByLabel(`${stars} stars`).click();
  }
  await pressButton(page, 'Save visit');
  await pressButton(page, 'Back');
}

async function expectComparedScores(page: Page, scoresByAddress: Record<string, number>) {
  await page.getByRole('tab', { name: 'Compare' }).click();
  for (const [address, score] of Object.entries(scoresByAddress)) {
    await expect(page.getByRole('group', { name: `Score, ${address}, ${score}` })).toBeVisible();
  }
}

test('a search with two rated visits is ranked, compared and kept after a reload', async ({
  openPhone,
}) => {
  const page = await openPhone();
  await pressButton(page, 'Continue without an account');
  await pressButton(page, 'New search');
  await pressButton(page, 'Create search');

  await pressButton(page, 'Add my first visit');
  await choosePhotos(page.getByRole('button', { name: 'Gallery' }));
  await expect(page.getByRole('button', { name: 'Photo 1, cover' })).toBeVisible();
  await recordVisit(
    page,
    { 'Address or name': 'Rue Bonnand', Price: '245 000', Area: '48,5' },
    { Brightness: 5, Shops: 3 },
  );
  await page.getByRole('tab', { name: 'Visits' }).click();
  await pressButton(page, 'Add visit');
  await recordVisit(
    page,
    { 'Address or name': 'Cours Vitton', Price: '310000', Area: '62' },
    { Brightness: 2, Shops: 5 },
  );
  await expectComparedScores(page, { 'Rue Bonnand': 80, 'Cours Vitton': 70 });

  await page.getByRole('tab', { name: 'Criteria' }).click();
  await page.getByRole('slider', { name: 'Brightness' }).click({ position: { x: 4, y: 22 } });
  await expectComparedScores(page, { 'Rue Bonnand': 60, 'Cours Vitton': 100 });

  await page.reload();
  await expectComparedScores(page, { 'Rue Bonnand': 60, 'Cours Vitton': 100 });
  await page.getByRole('tab', { name: 'Visits' }).click();
  const visitCard = page.getByRole('button', { name: /Rue Bonnand/ });
  await expect(visitCard).toContainText(/No\. 2.*€245,000.*48\.5\sm²/);
  await expect(visitCard.locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('a failed Save scrolls back to the first error', async ({ openPhone }) => {
  const page = await openPhone('/searches/lyon/visits/new', { scenario: 'family' });
  const addressField = page.getByRole('textbox', { name: 'Address or name' });
  await pressButton(page, 'Rate');
  await expect(addressField).not.toBeInViewport();

  await pressButton(page, 'Save visit');

  await expect(addressField).toBeFocused();
  await expect(page.getByText('Fill in this field')).toBeInViewport();
});
