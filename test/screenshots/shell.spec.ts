import { pressButtons } from '../e2e/support/pressButtons';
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
  {
    name: 'render-failure',
    scenario: 'empty',
    path: '/',
    expectedError: /getCurrencyCode failed/,
    steps: async ({ page, t }) => {
      await page.evaluate(() => {
        window.previewServices.deviceLocale.getCurrencyCode = () => {
          throw new Error('getCurrencyCode failed');
        };
      });
      await pressButtons(page, t('New search'));
    },
  },
]);
