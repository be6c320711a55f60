import { choosePhotos } from '../e2e/support/choosePhotos';
import { pressButtons } from '../e2e/support/pressButtons';
import { defineScenes } from './support/defineScenes';

const LYON = '/searches/lyon/visits';
const AUSTERLITZ = { scenario: 'family', path: `${LYON}/austerlitz` } as const;

defineScenes('detail', [
  { name: 'top', ...AUSTERLITZ },
  { name: 'whole', ...AUSTERLITZ, height: 2400 },
  {
    name: 'scrolled',
    ...AUSTERLITZ,
    steps: ({ page, t }) => page.getByText(t('Simulate the loan')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'relative',
    height: 1300,
    scenario: 'family',
    path: `${LYON}/vitton`,
    steps: ({ page }) => page.getByRole('radio', { name: /^Alex/ }).click(),
  },
  {
    name: 'checklist-problems',
    scenario: 'family',
    path: `${LYON}/vitton`,
    steps: ({ page, t }) => page.getByText(t('Problems found')).scrollIntoViewIfNeeded(),
  },
  { name: 'rejected', scenario: 'family', path: `${LYON}/marietton` },
  { name: 'provisional', scenario: 'family', path: `${LYON}/chevreul` },
  { name: 'must-have', scenario: 'family', path: `${LYON}/gambetta` },
  { name: 'upcoming', scenario: 'family', path: `${LYON}/saint-vincent` },
  { name: 'estimate', scenario: 'family', path: '/searches/house/visits/beaujeu' },
  {
    name: 'no-priorities',
    scenario: 'scoring-edge-cases',
    path: '/searches/nantes/visits/versailles',
    height: 1300,
  },
  { name: 'rental', scenario: 'local', path: '/searches/nantes/visits/joffre', height: 1600 },
  { name: 'conflict', scenario: 'sync-problems', path: `${LYON}/austerlitz`, height: 1100 },
  { name: 'failed-upload', scenario: 'sync-problems', path: `${LYON}/bonnand` },
  {
    name: 'offline-photo',
    ...AUSTERLITZ,
    network: 'offline',
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Photo'));
      await choosePhotos(page.getByRole('button', { name: t('Choose from gallery') }));
      await page.getByText('6 / 6').waitFor();
    },
  },
  { name: 'long-text', scenario: 'long-text', path: '/searches/long/visits/largest', height: 2400 },
  {
    name: 'long-ratings',
    scenario: 'long-text',
    path: '/searches/long/visits/largest',
    steps: ({ page, t }) => page.getByText(t('My ratings')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'long-facts',
    scenario: 'long-text',
    path: '/searches/long/visits/largest',
    height: 1400,
    steps: ({ page, t }) => page.getByText(t('Show on the map')).scrollIntoViewIfNeeded(),
  },
  { name: 'not-found', scenario: 'family', path: `${LYON}/unknown` },
  {
    name: 'status',
    ...AUSTERLITZ,
    steps: ({ page, t }) => page.getByRole('button', { name: t('Shortlisted') }).click(),
  },
  { name: 'share', ...AUSTERLITZ, steps: ({ page, t }) => pressButtons(page, t('Share')) },
  { name: 'delete', ...AUSTERLITZ, steps: ({ page, t }) => pressButtons(page, t('Delete visit')) },
  { name: 'add-photo', ...AUSTERLITZ, steps: ({ page, t }) => pressButtons(page, t('Photo')) },
  {
    name: 'note-too-long',
    ...AUSTERLITZ,
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Note'));
      await page.getByLabel(t('Your note')).fill('Lorem ipsum dolor sit amet. '.repeat(360));
    },
  },
  {
    name: 'note-discard',
    ...AUSTERLITZ,
    steps: async ({ page, t }) => {
      await pressButtons(page, t('Note'));
      await page.getByLabel(t('Your note')).fill('Cellar');
      await pressButtons(page, t('Close this panel'));
    },
  },
]);
