import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { listPricePoints, type RankedVisit } from '../../src';
import {
  buildMember,
  createRecordArbitrary,
  membersArbitrary,
  PROPERTY_PARAMETERS,
  rankMemberVisits,
  rankStarredVisits,
  VISIT_IDS,
} from './profileFactories';

function listFrontierIds(rankedVisits: RankedVisit[]) {
  return listPricePoints(rankedVisits, 'sale')
    .filter(({ isOnFrontier }) => isOnFrontier)
    .map(({ visit }) => visit.id);
}

test.each([
  { relation: 'dearer and better', price: 300, stars: 4, expectedIds: ['a', 'b'] },
  { relation: 'dearer and worse', price: 300, stars: 2, expectedIds: ['a'] },
  { relation: 'dearer and equal', price: 300, stars: 3, expectedIds: ['a'] },
  { relation: 'as dear and better', price: 200, stars: 4, expectedIds: ['b'] },
  { relation: 'identical', price: 200, stars: 3, expectedIds: ['a', 'b'] },
  { relation: 'cheaper and worse', price: 100, stars: 0, expectedIds: ['b', 'a'] },
])('has the frontier $expectedIds when b is $relation', ({ price, stars, expectedIds }) => {
  const rankedVisits = rankStarredVisits({ a: { price: 200, stars: 3 }, b: { price, stars } });

  expect(listFrontierIds(rankedVisits)).toEqual(expectedIds);
});

test('leaves out a rejected visit', () => {
  const rankedVisits = rankStarredVisits({
    a: { price: 200, stars: 3 },
    b: { price: 100, stars: 5, status: 'rejected' },
  });

  expect(listFrontierIds(rankedVisits)).toEqual(['a']);
});

test('leaves out a provisional score', () => {
  const member = buildMember({ light: 5, shops: 1 }, { a: { light: 3 }, b: { shops: 5 } });

  expect(listFrontierIds(rankMemberVisits([member]))).toEqual(['a']);
});

test('never compares a rent with a sale price', () => {
  const rankedVisits = rankStarredVisits({
    a: { price: 200_000, stars: 3 },
    b: { price: 900, stars: 5, listingType: 'rent' },
  });

  expect(listFrontierIds(rankedVisits)).toEqual(['a']);
});

test('places a rental at its rent with charges', () => {
  const rankedVisits = rankStarredVisits({
    a: { listingType: 'rent', price: 900, monthlyCharges: 80, stars: 3 },
  });

  expect(listPricePoints(rankedVisits, 'rent')).toMatchObject([{ price: 980 }]);
});

test('marks exactly the points that no other point dominates', async () => {
  const pricesArbitrary = createRecordArbitrary(
    VISIT_IDS,
    fc.record({ price: fc.integer({ min: 1, max: 4 }) }),
  );
  await fc.assert(
    fc.property(membersArbitrary, pricesArbitrary, (members, prices) => {
      const points = listPricePoints(rankMemberVisits(members, prices), 'sale');

      for (const { price, unroundedScore, isOnFrontier } of points) {
        const isDominated = points
          .filter((other) => other.price <= price && other.unroundedScore >= unroundedScore)
          .some((other) => other.price < price || other.unroundedScore > unroundedScore);
        expect(isOnFrontier).toBe(!isDominated);
      }
    }),
    PROPERTY_PARAMETERS,
  );
});
