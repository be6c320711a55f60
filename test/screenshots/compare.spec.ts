import { defineScenes, type SceneContext } from './support/defineScenes';

const EDGE_CASES = {
  scenario: 'scoring-edge-cases',
  path: '/searches/nantes?section=compare',
} as const;
const FAMILY = { scenario: 'family', path: '/searches/lyon?section=compare' } as const;
const LONG_TEXT = { scenario: 'long-text', path: '/searches/long?section=compare' } as const;

function openPicker({ page, t }: SceneContext) {
  return page.getByRole('button', { name: t('Change visits') }).click();
}

async function addFourthVisit({ page, t }: SceneContext, name?: string) {
  await openPicker({ page, t });
  await page.getByRole('checkbox', { name, checked: false }).first().click();
  await page.getByRole('button', { name: t('Compare'), exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

defineScenes('compare', [
  { name: 'shortlist', ...FAMILY },
  {
    name: 'four-visits',
    ...FAMILY,
    height: 2300,
    steps: (context) => addFourthVisit(context, 'Gambetta'),
  },
  {
    name: 'everyone',
    ...FAMILY,
    height: 1600,
    steps: ({ page, t }) => page.getByRole('radio', { name: t('Everyone') }).click(),
  },
  {
    name: 'scrolled',
    ...FAMILY,
    steps: ({ page, t }) => page.getByText(t('Best in its row')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'picker',
    scenario: 'limits',
    path: '/searches/limits?section=compare',
    steps: openPicker,
  },
  { name: 'rentals', scenario: 'local', path: '/searches/nantes?section=compare', height: 1300 },
  { name: 'seller', scenario: 'family', path: '/searches/house?section=compare' },
  { name: 'long-text', ...LONG_TEXT, steps: addFourthVisit },
  {
    name: 'long-text-scrolled',
    ...LONG_TEXT,
    steps: async ({ page, t }) => {
      await addFourthVisit({ page, t });
      await page
        .getByRole('group', { name: `${t('Price')},` })
        .nth(3)
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'zero-weights', ...EDGE_CASES },
  {
    name: 'no-ratings',
    ...EDGE_CASES,
    steps: ({ page }) => page.getByRole('radio', { name: 'Sam' }).click(),
  },
  {
    name: 'tie-and-mixed-listings',
    ...EDGE_CASES,
    height: 2000,
    steps: async ({ page, t }) => {
      await page.getByRole('radio', { name: 'Alex' }).click();
      await addFourthVisit({ page, t });
    },
  },
  { name: 'one-visit', scenario: 'local', path: '/searches/pornic?section=compare' },
  { name: 'no-visits', scenario: 'local', path: '/searches/rennes?section=compare' },
]);
