import { choosePhotos } from '../e2e/support/choosePhotos';
import { defineScenes, type SceneContext } from './support/defineScenes';

const NEW_VISIT = { scenario: 'family', path: '/searches/lyon/visits/new' } as const;
const SAVED_VISIT = { scenario: 'family', path: '/searches/lyon/visits/austerlitz/edit' } as const;

function createListingSteps(listingText: string) {
  return async ({ page, t }: SceneContext) => {
    await page.evaluate((text) => navigator.clipboard.writeText(text), listingText);
    await page.getByRole('button', { name: t('Fill in from a copied listing') }).click();
  };
}

async function typeAddress({ page, t }: SceneContext) {
  const addressField = page.getByRole('textbox', { name: t('Address or name') });
  await addressField.click();
  await addressField.fill('Rue Chevreul, Jean Macé');
}

defineScenes('editor', [
  { name: 'new', ...NEW_VISIT },
  {
    name: 'photos',
    ...NEW_VISIT,
    steps: async ({ page, t }) => {
      await choosePhotos(
        page.getByRole('button', { name: t('Gallery') }),
        ['living-room-clay', 'bedroom'].map(
          (name) => `apps/mobile/assets/illustrations/${name}.jpg`,
        ),
      );
      await page.getByRole('button', { name: 'Photo 2' }).waitFor();
    },
  },
  {
    name: 'errors',
    ...NEW_VISIT,
    steps: async ({ page, t }) => {
      await typeAddress({ page, t });
      await page.getByRole('textbox', { name: t('Price') }).fill('315 000');
      await page.getByRole('textbox', { name: t('Area') }).fill('0');
      await page.getByRole('button', { name: t('Save visit') }).click();
    },
  },
  { name: 'edit', ...SAVED_VISIT, height: 2200 },
  {
    name: 'photo-menu',
    ...SAVED_VISIT,
    steps: ({ page }) => page.getByRole('button', { name: 'Photo 5' }).click(),
  },
  {
    name: 'listing',
    scenario: 'local',
    path: '/searches/nantes/visits/new',
    height: 2200,
    steps: createListingSteps(
      'Appartement à louer - Nantes - 790 € CC dont 60 € de charges - 2 pièces, 41,5 m², Étage 2/5. DPE : C',
    ),
  },
  {
    name: 'other-currency',
    ...NEW_VISIT,
    steps: createListingSteps('2 bedroom flat for sale, £325,000'),
  },
  { name: 'link-only', ...NEW_VISIT, steps: createListingSteps('https://example.com/listing/42') },
  {
    name: 'camera-denied',
    ...NEW_VISIT,
    camera: 'denied',
    steps: ({ page, t }) => page.getByRole('button', { name: t('Take photo') }).click(),
  },
  {
    name: 'closing',
    ...NEW_VISIT,
    steps: async ({ page, t }) => {
      await typeAddress({ page, t });
      await page.getByRole('button', { name: t('Close') }).click();
    },
  },
  { name: 'disk-full', ...NEW_VISIT, storage: 'full', steps: typeAddress },
  { name: 'search-full', scenario: 'limits', path: '/searches/limits/visits/new' },
  { name: 'comparable', scenario: 'family', path: '/searches/house/visits/new' },
  {
    name: 'long-text',
    scenario: 'long-text',
    path: '/searches/long/visits/largest/edit',
    height: 2200,
  },
]);

defineScenes('checklist', [
  {
    name: 'sale',
    scenario: 'family',
    path: '/searches/lyon/visits/charite/checklist',
    steps: async ({ page, t }) => {
      for (const label of [
        'Dry walls, without mould',
        'Sound walls, floors and ceilings',
        'Windows in poor condition',
      ]) {
        await page.getByRole('checkbox', { name: t(label) }).click();
      }
    },
  },
  {
    name: 'rental',
    scenario: 'local',
    path: '/searches/nantes/visits/zola/checklist',
    height: 2200,
  },
  { name: 'long-text', scenario: 'long-text', path: '/searches/long/visits/largest/checklist' },
]);
