import type { ErrorCode } from '@property-visit-notes/protocol';

import { pressButtons } from '../e2e/support/pressButtons';
import { defineScenes } from './support/defineScenes';

const REFUSAL_CODES_BY_SCENE_NAME: Record<string, ErrorCode> = {
  used: 'invitation_used',
  revoked: 'invitation_revoked',
  'not-found': 'invitation_not_found',
  full: 'limit_exceeded',
  'too-many-attempts': 'rate_limited',
};

defineScenes('join', [
  { name: 'form', scenario: 'empty', path: '/join' },
  { name: 'link', scenario: 'first-launch', path: '/join/ANNECY74' },
  { name: 'expired', scenario: 'family', path: '/join/PAST2345' },
]);

for (const [name, code] of Object.entries(REFUSAL_CODES_BY_SCENE_NAME)) {
  defineScenes('join', [
    {
      name,
      scenario: 'family',
      path: '/join',
      steps: async ({ page, t }) => {
        await page.evaluate(
          (failure) => {
            window.previewServices.syncClient.redeemInvitation = async () => ({
              ok: false,
              failure,
            });
          },
          { kind: 'refused', code } as const,
        );
        await page.getByLabel(t('Invitation code')).fill('K7QM 4XPD');
        await pressButtons(page, t('Join the search'));
      },
    },
  ]);
}

const path = '/searches/lyon/members';

defineScenes('members', [
  { name: 'owner', scenario: 'family', path },
  { name: 'relative', scenario: 'family', path: '/searches/house/members' },
  { name: 'locked', scenario: 'local', path: '/searches/nantes/members' },
  {
    name: 'unshared',
    scenario: 'family',
    path: '/searches/new',
    steps: ({ page, t }) => pressButtons(page, t('Create search'), t('Invite a relative')),
  },
  {
    name: 'loading',
    scenario: 'family',
    path: '/searches/lyon',
    steps: async ({ page, t }) => {
      await page.evaluate(() => {
        window.previewServices.syncClient.listInvitations = () => new Promise(() => {});
      });
      await pressButtons(page, t('Search menu'), t('Members'));
    },
  },
  {
    name: 'load-error',
    scenario: 'family',
    path: '/searches/lyon',
    steps: async ({ page, t }) => {
      await page.evaluate(() => {
        window.previewServices.syncClient.listInvitations = async () => ({
          ok: false,
          failure: { kind: 'unreachable' },
        });
      });
      await pressButtons(page, t('Search menu'), t('Members'));
    },
  },
  {
    name: 'revoke-invitation',
    scenario: 'family',
    path,
    steps: ({ page, t }) => pressButtons(page, t('Revoke invitation')),
  },
  { name: 'offline', scenario: 'family', path, network: 'offline' },
  { name: 'expired', scenario: 'expired-session', path },
  { name: 'long-text', scenario: 'long-text', path: '/searches/long/members' },
  {
    name: 'revoke',
    scenario: 'family',
    path,
    steps: ({ page, t }) =>
      pressButtons(page, t('Manage {name}', { name: 'Alex' }), t('Revoke access')),
  },
]);
