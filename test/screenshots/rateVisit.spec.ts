import { defineScenes } from './support/defineScenes';

defineScenes('rate', [
  { name: 'partial', scenario: 'family', path: '/searches/lyon/visits/charite/rate' },
  {
    name: 'unrated-first',
    scenario: 'family',
    path: '/searches/lyon/visits/chevreul/rate?unratedFirst=1',
  },
  {
    name: 'zero-weights',
    scenario: 'scoring-edge-cases',
    path: '/searches/nantes/visits/zola/rate',
  },
  { name: 'long-text', scenario: 'long-text', path: '/searches/long/visits/largest/rate' },
]);
