import { defineScenes } from './support/defineScenes';
import { pressButtons } from './support/pressButtons';

defineScenes('join', [
  { name: 'form', scenario: 'empty', path: '/join' },
  { name: 'link', scenario: 'first-launch', path: '/join/ANNECY74' },
  { name: 'expired', scenario: 'family', path: '/join/PAST2345' },
]);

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
