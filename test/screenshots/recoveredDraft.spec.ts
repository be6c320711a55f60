import { defineScenes } from './support/defineScenes';
import { pressButtons } from './support/pressButtons';

defineScenes('recovered-draft', [
  {
    name: 'editor',
    scenario: 'sync-problems',
    path: '/',
    steps: ({ page, t }) => pressButtons(page, t('Open the draft')),
  },
]);
