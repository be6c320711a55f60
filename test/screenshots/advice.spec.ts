import { defineScenes } from './support/defineScenes';

const adviceTab = { scenario: 'empty', path: '/advice' } as const;

defineScenes('advice', [
  {
    ...adviceTab,
    name: 'list',
    steps: ({ page, t }) => page.getByRole('radio', { name: t('During') }).click(),
  },
  { ...adviceTab, name: 'offline', network: 'offline' },
  {
    ...adviceTab,
    name: 'article',
    height: 2500,
    steps: ({ page }) => page.getByRole('button', { name: /diagnostics/ }).click(),
  },
  { ...adviceTab, name: 'withdrawn', path: '/articles/withdrawn' },
]);
