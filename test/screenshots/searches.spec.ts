import type { Page } from '@playwright/test';
import { MAX_OWNED_SEARCHES } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';

import { FAKE_SIGN_IN_CODE } from '../../apps/mobile/dev/fakes/backend/FakeAccounts';
import { buildSearchFields } from '../../packages/domain/test/factories';
import { pressButtons } from '../e2e/support/pressButtons';
import type { Translator } from './support/createTranslator';
import { defineScenes } from './support/defineScenes';

async function signIn(page: Page, t: Translator) {
  await page.getByLabel(t('Email'), { exact: true }).fill('dominique@example.com');
  await pressButtons(page, t('Email me a code'));
  await page.getByLabel(t('Sign-in code')).fill(FAKE_SIGN_IN_CODE);
  await page.getByLabel(t('Your name')).fill('Dominique');
  await pressButtons(page, t('Continue'));
}

/** Creates searches on the backend, as another phone would, and waits for the next poll. */
async function createRemoteSearches(page: Page, searchCount: number) {
  const searches = range(searchCount).map((index) => ({
    ...buildSearchFields({ title: 'Paris' }),
    id: `paris-${index}`,
  }));
  await page.evaluate(async (searches) => {
    for (const search of searches) await window.previewServices.syncClient.createSearch(search);
  }, searches);
  await page.getByText('Paris').first().waitFor({ timeout: 60_000 });
}

defineScenes('searches', [
  { name: 'list', scenario: 'family', path: '/' },
  { name: 'empty', scenario: 'empty', path: '/' },
  { name: 'local', scenario: 'local', path: '/' },
  { name: 'long-text', scenario: 'long-text', path: '/' },
  {
    name: 'loading',
    scenario: 'first-launch',
    path: '/',
    steps: async ({ page, t }) => {
      await page.evaluate(() => {
        window.previewServices.syncClient.listSearches = () => new Promise(() => {});
      });
      await signIn(page, t);
      await page.getByText(t('Loading your searches…')).waitFor();
    },
  },
  {
    name: 'load-failure',
    scenario: 'first-launch',
    path: '/',
    steps: async ({ page, t }) => {
      await page.evaluate(() => {
        window.previewServices.syncClient.listSearches = async () => ({
          ok: false,
          failure: { kind: 'unreachable' },
        });
      });
      await signIn(page, t);
      await page.getByText(t('Your searches couldn’t be loaded')).waitFor();
    },
  },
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
    name: 'limit',
    scenario: 'family',
    path: '/',
    steps: async ({ page, t }) => {
      await createRemoteSearches(page, MAX_OWNED_SEARCHES - 1);
      await pressButtons(page, t('New search'));
    },
  },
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
