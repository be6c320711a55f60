import type { Page } from '@playwright/test';
import { MAX_ATTEMPTS_PER_SIGN_IN_CODE } from '@property-visit-notes/domain';

import { FAKE_SIGN_IN_CODE } from '../../apps/mobile/dev/fakes/backend/FakeAccounts';
import { pressButtons } from '../e2e/support/pressButtons';
import type { Translator } from './support/createTranslator';
import { defineScenes } from './support/defineScenes';

async function requestCode(page: Page, t: Translator) {
  // Stops the countdown of the resend button.
  await page.clock.setFixedTime(Date.now());
  await page.getByLabel(t('Email'), { exact: true }).fill('dominique@example.com');
  await pressButtons(page, t('Email me a code'));
}

async function enterCode(page: Page, t: Translator, code: string) {
  await requestCode(page, t);
  await page.getByLabel(t('Sign-in code')).fill(code);
}

/** Starts on the Criteria section. */
async function changeThreePriorities(page: Page) {
  for (const index of [0, 1, 2]) {
    await page
      .getByRole('slider')
      .nth(index)
      .click({ position: { x: 60, y: 20 } });
  }
}

defineScenes('sign-in', [
  { name: 'welcome', scenario: 'first-launch', path: '/' },
  {
    name: 'unreachable',
    scenario: 'first-launch',
    path: '/',
    network: 'offline',
    steps: ({ page, t }) => requestCode(page, t),
  },
  { name: 'local-searches', scenario: 'local', path: '/sign-in' },
  {
    name: 'code',
    scenario: 'first-launch',
    path: '/',
    steps: ({ page, t }) => requestCode(page, t),
  },
  {
    name: 'failed',
    scenario: 'first-launch',
    path: '/',
    steps: ({ page, t }) => enterCode(page, t, '481 902'),
  },
  {
    name: 'too-many-attempts',
    scenario: 'first-launch',
    path: '/',
    steps: async ({ page, t }) => {
      await requestCode(page, t);
      for (let index = 0; index < MAX_ATTEMPTS_PER_SIGN_IN_CODE; index++) {
        await page.getByLabel(t('Sign-in code')).fill(`48190${index}`);
      }
      await page.getByText(t('Too many attempts'), { exact: true }).waitFor();
      await page.clock.setFixedTime(Date.now() + 60_000);
      await page.getByRole('button', { name: t('Send a new code') }).waitFor();
    },
  },
  {
    name: 'name-unreachable',
    scenario: 'first-launch',
    path: '/',
    steps: async ({ page, t }) => {
      await enterCode(page, t, FAKE_SIGN_IN_CODE);
      await page.getByLabel(t('Your name')).fill('Dominique');
      await page.context().setOffline(true);
      await pressButtons(page, t('Continue'));
    },
  },
  {
    name: 'name',
    scenario: 'first-launch',
    path: '/',
    steps: ({ page, t }) => enterCode(page, t, FAKE_SIGN_IN_CODE),
  },
  {
    name: 'expired',
    scenario: 'expired-session',
    path: '/',
    steps: ({ page, t }) => pressButtons(page, t('Sign in again to keep syncing')),
  },
]);

defineScenes('settings', [
  { name: 'signed-in', scenario: 'family', path: '/settings' },
  { name: 'local', scenario: 'empty', path: '/settings' },
  { name: 'expired', scenario: 'expired-session', path: '/settings' },
  { name: 'long-text', scenario: 'long-text', path: '/settings' },
  {
    name: 'appearance',
    scenario: 'empty',
    path: '/settings',
    steps: ({ page, t }) => pressButtons(page, new RegExp(t('Appearance'))),
  },
  {
    name: 'name',
    scenario: 'family',
    path: '/settings',
    steps: ({ page, t }) => pressButtons(page, t('Change my name')),
  },
  {
    name: 'sign-out',
    scenario: 'family',
    path: '/settings',
    steps: ({ page, t }) => pressButtons(page, t('Sign out')),
  },
  {
    name: 'sign-out-unsent',
    scenario: 'family',
    path: '/searches/lyon?section=criteria',
    network: 'offline',
    steps: async ({ page, t }) => {
      await changeThreePriorities(page);
      await page.getByLabel(t('Settings')).click();
      await pressButtons(page, t('Sign out'), t('Sync and sign out'));
      await page.getByText(t('Not everything was sent')).waitFor();
    },
  },
  {
    name: 'delete-account',
    scenario: 'family',
    path: '/settings',
    steps: ({ page, t }) => pressButtons(page, t('Delete account')),
  },
]);

defineScenes('sync-status', [
  { name: 'synced', scenario: 'family', path: '/sync-status' },
  { name: 'local', scenario: 'empty', path: '/sync-status' },
  {
    name: 'storage-full',
    scenario: 'family',
    path: '/sync-status',
    storage: 'full',
    steps: ({ page, t }) => pressButtons(page, t('Sync now')),
  },
  { name: 'problems', scenario: 'sync-problems', path: '/sync-status', height: 1100 },
  {
    name: 'discard',
    scenario: 'sync-problems',
    path: '/sync-status',
    steps: ({ page, t }) => pressButtons(page, t('Discard', {}, 'refused change')),
  },
  {
    name: 'offline',
    scenario: 'family',
    path: '/searches/lyon?section=criteria',
    network: 'offline',
    steps: async ({ page, t }) => {
      await changeThreePriorities(page);
      await page.getByLabel(t('Settings')).click();
      await pressButtons(page, t('Sync status'));
    },
  },
]);

defineScenes('sync-banner', [
  {
    name: 'offline',
    scenario: 'family',
    path: '/searches/lyon?section=criteria',
    network: 'offline',
    steps: async ({ page, t }) => {
      await changeThreePriorities(page);
      await page.getByRole('tab', { name: t('Visits') }).click();
    },
  },
  { name: 'notices', scenario: 'sync-problems', path: '/' },
  {
    name: 'unsent-text',
    scenario: 'sync-problems',
    path: '/',
    steps: ({ page, t }) => pressButtons(page, t('See my text')),
  },
]);
