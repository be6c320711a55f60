import { pressButtons } from '../e2e/support/pressButtons';
import { defineScenes } from './support/defineScenes';

defineScenes('recovered-draft', [
  {
    name: 'editor',
    scenario: 'sync-problems',
    path: '/',
    steps: ({ page, t }) => pressButtons(page, t('Open the draft')),
  },
]);
