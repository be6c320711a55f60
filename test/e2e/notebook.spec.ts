import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pressButtons } from './support/pressButtons';
import { addCoverPhoto, fillVisitFields, rateCriterion } from './support/visitEditor';

/** Fills in the open Visit editor, saves it, and leaves Visit detail. */
async function recordVisit(
  page: Page,
  textsByLabel: Record<string, string>,
  starsByCriterionName: Record<string, number>,
) {
  await fillVisitFields(page, textsByLabel);
  await pressButtons(page, 'Rate');
  await expect(page.getByRole('heading', { name: 'My ratings' })).toBeInViewport();
  for (const [name, stars] of Object.entries(starsByCriterionName)) {
    await rateCriterion(page, name, stars);
  }
  await pressButtons(page, 'Save visit');
  await pressButtons(page, 'Back');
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
  await pressButtons(page, 'Continue without an account');
  await pressButtons(page, 'New search');
  await pressButtons(page, 'Create search');

  await pressButtons(page, 'Add my first visit');
  await addCoverPhoto(page);
  await recordVisit(
    page,
    { 'Address or name': 'Rue Bonnand', Price: '245 000', Area: '48,5' },
    { Brightness: 5, Shops: 3 },
  );
  await page.getByRole('tab', { name: 'Visits' }).click();
  await pressButtons(page, 'Add visit');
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
  await pressButtons(page, 'Rate');
  await expect(addressField).not.toBeInViewport();

  await pressButtons(page, 'Save visit');

  await expect(addressField).toBeFocused();
  await expect(page.getByText('Fill in this field')).toBeInViewport();
});
