import { defineScenes } from './support/defineScenes';

const adviceTab = { scenario: 'empty', path: '/advice' } as const;
const editorArticle = { scenario: 'editor-article', path: '/advice' } as const;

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
    steps: ({ page }) => page.getByRole('button', { name: /surveys|diagnostics/ }).click(),
  },
  { ...editorArticle, name: 'one-article' },
  {
    ...editorArticle,
    name: 'empty-stage',
    steps: ({ page, t }) => page.getByRole('radio', { name: t('After') }).click(),
  },
  {
    ...editorArticle,
    name: 'every-token',
    height: 1650,
    steps: ({ page }) => page.getByRole('button', { name: /Markdown/ }).click(),
  },
  { ...adviceTab, name: 'withdrawn', path: '/articles/withdrawn' },
]);
