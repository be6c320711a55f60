import { defineScenes } from './support/defineScenes';

const EDGE_CASES = {
  scenario: 'scoring-edge-cases',
  path: '/searches/nantes?section=insights',
} as const;
const FAMILY = {
  scenario: 'family',
  path: '/searches/lyon?section=insights',
  height: 2100,
} as const;

defineScenes('insights', [
  { name: 'member', ...FAMILY },
  {
    name: 'everyone',
    ...FAMILY,
    steps: ({ page, t }) => page.getByRole('radio', { name: t('Everyone') }).click(),
  },
  { name: 'seller', scenario: 'family', path: '/searches/house?section=insights', height: 2100 },
  { name: 'rentals', scenario: 'local', path: '/searches/nantes?section=insights', height: 1500 },
  {
    name: 'long-text',
    scenario: 'long-text',
    path: '/searches/long?section=insights',
    height: 2800,
  },
  { name: 'limits', scenario: 'limits', path: '/searches/limits?section=insights', height: 2100 },
  { name: 'zero-weights', ...EDGE_CASES },
  {
    name: 'no-ratings',
    ...EDGE_CASES,
    steps: ({ page }) => page.getByRole('radio', { name: 'Sam' }).click(),
  },
  {
    name: 'tie-and-mixed-listings',
    ...EDGE_CASES,
    height: 1700,
    steps: ({ page }) => page.getByRole('radio', { name: 'Alex' }).click(),
  },
  { name: 'one-visit', scenario: 'local', path: '/searches/pornic?section=insights' },
  { name: 'no-visits', scenario: 'local', path: '/searches/rennes?section=insights' },
]);
