import { defineScenes } from './support/defineScenes';

defineScenes('shell', [
  { name: 'not-found', scenario: 'empty', path: '/no-such-page' },
  {
    name: 'database-failure',
    scenario: 'empty',
    path: '/',
    storage: 'unreadable',
    expectedError: /openStores failed/,
  },
]);
