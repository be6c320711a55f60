import { expect, test } from './support/fixtures';

test('a tap on the best point of the chart opens its visit', async ({ openPhone }) => {
  const page = await openPhone('/searches/lyon?section=insights', { scenario: 'family' });
  const chart = page.getByRole('img', { name: 'Chart of score against price' });

  // Forced, because the chart receives the tap and not the circle.
  await chart.locator('circle').last().click({ force: true });

  await expect(page).toHaveURL(/\/visits\/austerlitz/);
});
