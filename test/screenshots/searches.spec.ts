import { defineScenes } from './support/defineScenes';
import { pressButtons } from './support/pressButtons';

defineScenes('searches', [
  { name: 'list', scenario: 'family', path: '/' },
  { name: 'empty', scenario: 'empty', path: '/' },
  { name: 'local', scenario: 'local', path: '/' },
  { name: 'long-text', scenario: 'long-text', path: '/' },
]);

defineScenes('search', [
  {
    name: 'menu',
    scenario: 'family',
    path: '/searches/lyon',
    steps: ({ page, t }) => pressButtons(page, t('Search menu')),
  },
  {
    name: 'delete',
    scenario: 'family',
    path: '/searches/lyon',
    steps: ({ page, t }) => pressButtons(page, t('Search menu'), t('Delete search')),
  },
  {
    name: 'leave',
    scenario: 'family',
    path: '/searches/house',
    steps: ({ page, t }) => pressButtons(page, t('Search menu'), t('Leave search')),
  },
  { name: 'not-found', scenario: 'empty', path: '/searches/unknown' },
]);

defineScenes('search-editor', [
  { name: 'new', scenario: 'empty', path: '/searches/new' },
  { name: 'edit', scenario: 'local', path: '/searches/nantes/edit' },
  { name: 'not-owner', scenario: 'family', path: '/searches/house/edit' },
  {
    name: 'errors',
    scenario: 'empty',
    path: '/searches/new',
    steps: async ({ page, t }) => {
      await page.getByRole('radio', { name: t('Sell', {}, 'search goal') }).click();
      await page.getByLabel(t('My asking price')).fill('a lot');
      await page.getByLabel(t('My area')).fill('0');
      await pressButtons(page, t('Create search'));
    },
  },
  {
    name: 'currency',
    scenario: 'empty',
    path: '/searches/new',
    steps: ({ page, t }) => pressButtons(page, new RegExp(t('Currency'))),
  },
  {
    name: 'discard',
    scenario: 'empty',
    path: '/searches/new',
    steps: async ({ page, t }) => {
      await page.getByLabel(t('City')).fill('Lyon');
      await pressButtons(page, t('Close'));
    },
  },
]);
