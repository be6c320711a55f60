import { expect, test } from 'vitest';

import { computeInsights, type SearchFields, type Visit } from '../../src';
import { buildSearchFields } from '../factories';
import { buildMember, rankMemberVisits } from './profileFactories';

/** The visits a, b and c score 100, 60 and 20. */
function computeExampleInsights(
  search: Partial<SearchFields>,
  fieldsByVisitId: Record<string, Partial<Visit>>,
) {
  const members = [
    buildMember({ light: 1 }, { a: { light: 5 }, b: { light: 3 }, c: { light: 1 } }),
  ];
  return computeInsights({
    search: buildSearchFields(search),
    criterionIds: ['light'],
    profileMembers: members,
    allMembers: members,
    rankedVisits: rankMemberVisits(members, fieldsByVisitId),
  });
}

const MIXED_LISTINGS = {
  a: { listingType: 'rent', price: 900, monthlyCharges: 100, areaM2: 40 },
  b: { listingType: 'rent', price: 1200, monthlyCharges: 90, areChargesIncluded: true, areaM2: 55 },
  c: { listingType: 'sale', price: 250_000, areaM2: 90 },
} as const;

test('counts a rejected visit in the market gap', () => {
  expect(computeExampleInsights({}, { a: { status: 'rejected' } }).marketGap?.gap).toBe(40);
});

test('never gives the top score to a rejected visit', () => {
  expect(computeExampleInsights({}, { a: { status: 'rejected' } }).topScore).toBe(60);
});

test('takes the median of rents with charges, apart from sales', () => {
  const { listings } = computeExampleInsights({ goal: 'rent' }, MIXED_LISTINGS);

  expect(listings.map(({ typicalHome }) => typicalHome)).toEqual([
    { homeCount: 2, medianPrice: 1100, medianAreaM2: 47.5 },
    null,
  ]);
});

test('applies the budget to the listing type of the goal only', () => {
  const { listings } = computeExampleInsights({ goal: 'rent', budget: 1000 }, MIXED_LISTINGS);

  expect(listings).toMatchObject([
    { listingType: 'rent', budget: 1000 },
    { listingType: 'sale', budget: null },
  ]);
});

test('has no seller estimate outside a sell search', () => {
  expect(computeExampleInsights({ goal: 'buy' }, {}).sellerEstimate).toBeNull();
});
