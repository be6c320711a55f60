import { pressButtons } from '../e2e/support/pressButtons';
import { defineScenes } from './support/defineScenes';

const LYON = { scenario: 'family', path: '/searches/lyon' } as const;
const ZERO_WEIGHTS = { scenario: 'scoring-edge-cases', path: '/searches/nantes' } as const;

defineScenes('visits', [
  { name: 'list', ...LYON },
  { name: 'every-card', ...LYON, height: 2900 },
  {
    name: 'compact',
    ...LYON,
    height: 1300,
    steps: ({ page, t }) => pressButtons(page, t('Show compact rows')),
  },
  {
    name: 'everyone',
    ...LYON,
    steps: ({ page, t }) => page.getByRole('radio', { name: t('Everyone') }).click(),
  },
  { name: 'sort', ...LYON, steps: ({ page, t }) => pressButtons(page, new RegExp(t('Sort by'))) },
  {
    name: 'filter',
    ...LYON,
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Filter the list'));
      await page.getByRole('textbox').fill('charite');
    },
  },
  {
    name: 'no-match',
    ...LYON,
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Filter the list'));
      await page.getByRole('textbox').fill('Marseille');
    },
  },
  {
    name: 'offline-draft',
    ...LYON,
    network: 'offline',
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Add visit'));
      await page.getByLabel(t('Address or name')).fill('Rue Paul Bert');
      await page.getByRole('slider').first().getByLabel(/^4 /).click();
      await pressButtons(page, t('Close'), t('Keep draft'));
    },
  },
  {
    name: 'conflict-and-unsent',
    scenario: 'sync-problems',
    path: '/searches/lyon/visits/vitton/rate',
    network: 'offline',
    height: 1700,
    steps: async ({ page, t }) => {
      await page.getByRole('slider').last().getByLabel(/^5 /).click();
      await pressButtons(page, t('Done'), /9.visit/);
    },
  },
  { name: 'zero-weights', ...ZERO_WEIGHTS },
  {
    name: 'everyone-offer',
    ...ZERO_WEIGHTS,
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Copy from…'));
      await page.getByRole('dialog').getByRole('radio', { name: 'Alex' }).click();
    },
  },
  { name: 'empty', scenario: 'local', path: '/searches/rennes' },
  { name: 'one', scenario: 'local', path: '/searches/pornic' },
  { name: 'rent', scenario: 'local', path: '/searches/nantes', height: 1100 },
  { name: 'sell', scenario: 'family', path: '/searches/house', height: 1300 },
  { name: 'long-text', scenario: 'long-text', path: '/searches/long', height: 1300 },
  {
    name: 'limit',
    scenario: 'limits',
    path: '/searches/limits',
    steps: ({ page, t }) => pressButtons(page, t('Add visit')),
  },
]);
