import type { Page } from '@playwright/test';

import { pressButtons } from '../e2e/support/pressButtons';
import type { Translator } from './support/createTranslator';
import { defineScenes, type SceneContext } from './support/defineScenes';

const LYON = { scenario: 'family', path: '/searches/lyon?section=criteria' } as const;

function openMenu(page: Page, t: Translator, criterionName: string) {
  return pressButtons(page, t('Options for {name}', { name: t(criterionName, {}, 'criterion') }));
}

defineScenes('criteria', [
  { name: 'list', ...LYON },
  {
    name: 'new-search',
    scenario: 'empty',
    path: '/searches/new',
    steps: ({ page, t }) => pressButtons(page, t('Create search')),
  },
  { name: 'menu', ...LYON, steps: ({ page, t }) => openMenu(page, t, 'Quiet') },
  ...Object.entries({
    'must-have': 'Must-have',
    reorder: 'Reorder',
    delete: 'Delete criterion',
  }).map(([name, menuItem]) => ({
    name,
    ...LYON,
    steps: async ({ page, t }: SceneContext) => {
      await openMenu(page, t, 'Quiet');
      await pressButtons(page, new RegExp(t(menuItem)));
    },
  })),
  {
    name: 'duplicate',
    ...LYON,
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Add a criterion'));
      await page.getByLabel(t('Criterion name')).fill(t('Quiet', {}, 'criterion'));
      await pressButtons(page, t('Add'));
    },
  },
  {
    name: 'zero-weights',
    scenario: 'family',
    path: '/searches/house?section=criteria',
    steps: async ({ page }) => {
      await page.getByRole('slider').first().waitFor();
      for (const slider of await page.getByRole('slider').all()) {
        await slider.click({ position: { x: 4, y: 22 } });
      }
    },
  },
  {
    name: 'new-member',
    scenario: 'family',
    path: '/join/ANNECY74',
    steps: ({ page, t }) => page.getByRole('tab', { name: t('Criteria') }).click(),
  },
  {
    name: 'empty',
    scenario: 'local',
    path: '/searches/rennes?section=criteria',
    steps: async ({ page, t }) => {
      for (const name of ['Brightness', 'Shops', 'Value for money']) {
        await openMenu(page, t, name);
        await pressButtons(page, t('Delete criterion'), t('Delete'));
      }
    },
  },
  { name: 'long-text', scenario: 'long-text', path: '/searches/long?section=criteria' },
  {
    name: 'limit',
    scenario: 'limits',
    path: '/searches/limits?section=criteria',
    steps: ({ page }) => page.getByText(/30 crit/).scrollIntoViewIfNeeded(),
  },
]);
