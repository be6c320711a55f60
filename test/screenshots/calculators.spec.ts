import { expect } from '@playwright/test';

import { defineScenes } from './support/defineScenes';

/** A 568 pt phone less a 260 pt keypad, plus the 94 pt tab bar that a real keypad would cover. */
const HEIGHT_ABOVE_KEYBOARD = 568 - 260 + 94;

const calculatorsTab = { scenario: 'empty', path: '/calculators' } as const;

defineScenes('calculators', [
  { ...calculatorsTab, name: 'loan', height: 1850 },
  {
    ...calculatorsTab,
    name: 'error',
    steps: ({ page, t }) => page.getByRole('textbox', { name: t('Duration') }).fill('0'),
  },
  {
    ...calculatorsTab,
    name: 'limits',
    path: '/calculators?principal=100000000',
    height: 1400,
    steps: async ({ page, t }) => {
      await page.getByRole('textbox', { name: t('Annual rate') }).fill('100');
      await page.getByRole('textbox', { name: t('Duration') }).fill('600');
      await page.getByRole('textbox', { name: t('Borrower insurance (optional)') }).fill('10');
    },
  },
  {
    ...calculatorsTab,
    name: 'keyboard',
    height: HEIGHT_ABOVE_KEYBOARD,
    steps: async ({ page, t }) => {
      const lastField = page.getByRole('textbox', { name: t('Borrower insurance (optional)') });
      await lastField.fill('0.3');
      // On a phone, the keyboard-aware scroll view does this.
      await lastField.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(lastField).toBeInViewport({ ratio: 1 });
      await expect(page.getByText(/1.159.20/).last()).toBeInViewport({ ratio: 1 });
    },
  },
  {
    ...calculatorsTab,
    name: 'capacity',
    steps: ({ page, t }) => page.getByRole('radio', { name: t('Capacity') }).click(),
  },
  {
    ...calculatorsTab,
    name: 'no-capacity',
    steps: async ({ page, t }) => {
      await page.getByRole('radio', { name: t('Capacity') }).click();
      await page.getByRole('textbox', { name: t('Monthly debts') }).fill('1500');
    },
  },
  {
    ...calculatorsTab,
    name: 'yield',
    steps: async ({ page, t }) => {
      await page.getByRole('radio', { name: t('Yield') }).click();
      await page.getByRole('textbox', { name: t('Yearly costs (optional)') }).fill('2000');
    },
  },
  {
    ...calculatorsTab,
    name: 'fees',
    height: 1000,
    steps: ({ page, t }) => page.getByRole('radio', { name: t('Fees', {}, 'calculator') }).click(),
  },
]);
