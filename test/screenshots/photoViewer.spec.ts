import { pressButtons } from '../e2e/support/pressButtons';
import { defineScenes } from './support/defineScenes';

const AUSTERLITZ = '/searches/lyon/visits/austerlitz/photos';

defineScenes('viewer', [
  { name: 'cover', scenario: 'family', path: AUSTERLITZ },
  {
    name: 'last-of-20',
    scenario: 'long-text',
    path: '/searches/long/visits/largest/photos?index=19',
  },
  {
    name: 'zoomed',
    scenario: 'family',
    path: `${AUSTERLITZ}?index=1`,
    steps: ({ page, t }) =>
      page
        .getByRole('img', {
          name: t('Photo {photoNumber} of {photoCount}', { photoNumber: 2, photoCount: 5 }),
        })
        .dblclick(),
  },
  {
    name: 'delete',
    scenario: 'family',
    path: AUSTERLITZ,
    steps: ({ page, t }) => pressButtons(page, t('Delete photo')),
  },
  {
    name: 'failed-upload',
    scenario: 'sync-problems',
    path: '/searches/lyon/visits/bonnand/photos',
  },
  { name: 'empty', scenario: 'local', path: '/searches/nantes/visits/zola/photos' },
]);
