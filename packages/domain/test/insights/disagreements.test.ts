import { expect, test } from 'vitest';

import { findDisagreements, type RatingsByVisitId, type Visit } from '../../src';
import { buildMember, CRITERION_IDS, rankMemberVisits } from './profileFactories';

function findCoupleDisagreements(
  camilleRatings: RatingsByVisitId,
  alexRatings: RatingsByVisitId,
  fieldsByVisitId?: Record<string, Partial<Visit>>,
) {
  const camille = buildMember({ light: 3 }, camilleRatings, 'camille');
  const alex = buildMember({ quiet: 3 }, alexRatings, 'alex');
  return findDisagreements(
    [camille, alex],
    CRITERION_IDS,
    rankMemberVisits([camille], fieldsByVisitId),
  );
}

test('names the highest and the lowest rating', () => {
  expect(findCoupleDisagreements({ a: { light: 3 } }, { a: { light: 0 } })).toMatchObject([
    {
      visit: { id: 'a' },
      criterionId: 'light',
      highest: { userId: 'camille', stars: 3 },
      lowest: { userId: 'alex', stars: 0 },
    },
  ]);
});

test('puts the largest difference first', () => {
  const disagreements = findCoupleDisagreements(
    { a: { light: 5, quiet: 1 } },
    { a: { light: 3, quiet: 5 } },
  );

  expect(disagreements.map(({ criterionId }) => criterionId)).toEqual(['quiet', 'light']);
});

test.each([
  ['a difference of one star', { light: 4 }],
  ['a criterion that one member has not rated', { light: null }],
  ['a criterion that nobody weighs', { shops: 0 }],
])('ignores %s', (_description, alexRatings) => {
  expect(findCoupleDisagreements({ a: { light: 5, shops: 5 } }, { a: alexRatings })).toEqual([]);
});

test('ignores the visits after the third', () => {
  const camilleRatings = { a: { light: 5 }, b: { light: 4 }, c: { light: 3 }, d: { light: 2 } };

  expect(findCoupleDisagreements(camilleRatings, { d: { light: 5 } })).toEqual([]);
});

test('ignores a rejected visit', () => {
  const disagreements = findCoupleDisagreements(
    { a: { light: 5 } },
    { a: { light: 0 } },
    { a: { status: 'rejected' } },
  );

  expect(disagreements).toEqual([]);
});
