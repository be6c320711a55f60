import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { explainLead, type MemberInputs } from '../../src';
import {
  buildMember,
  fullyRatingMembersArbitrary,
  PROPERTY_PARAMETERS,
  rankMemberVisits,
} from './profileFactories';

function explainMemberLead(...members: MemberInputs[]) {
  return explainLead(members, rankMemberVisits(members));
}

test('gives each side its criteria, largest contribution first', () => {
  // The weights sum to 10, so a weighted star is 2 points.
  const member = buildMember(
    { quiet: 2, light: 5, shops: 3 },
    { a: { quiet: 5, light: 5, shops: 2 }, b: { quiet: 3, light: 4, shops: 3 } },
  );

  expect(explainMemberLead(member)).toMatchObject({
    firstAdvantages: [
      { criterionId: 'light', points: 10 },
      { criterionId: 'quiet', points: 8 },
    ],
    secondAdvantages: [{ criterionId: 'shops', points: 6 }],
  });
});

test('takes the first two by rank, whatever the order of the columns', () => {
  const members = [
    buildMember({ light: 1 }, { a: { light: 5 }, b: { light: 4 }, c: { light: 3 } }),
  ];

  expect(explainLead(members, rankMemberVisits(members).reverse())).toMatchObject({
    first: { visit: { id: 'a' } },
    second: { visit: { id: 'b' } },
  });
});

test('reports equal scores as a tie', () => {
  const member = buildMember(
    { light: 1, shops: 2 },
    { a: { light: 5, shops: 1 }, b: { light: 1, shops: 3 } },
  );

  expect(explainMemberLead(member)?.isTie).toBe(true);
});

test('never credits a criterion that only one visit is rated on', () => {
  const member = buildMember(
    { light: 1, shops: 1 },
    { a: { light: 4 }, b: { light: 4, shops: 0 } },
  );

  expect(explainMemberLead(member)).toMatchObject({ firstAdvantages: [], hasSameCoverage: false });
});

test('returns null when one of two scores is provisional', () => {
  const member = buildMember({ light: 5, shops: 1 }, { a: { shops: 5 }, b: { light: 4 } });

  expect(explainMemberLead(member)).toBeNull();
});

test('has advantages that add up to the difference between fully rated visits', async () => {
  await fc.assert(
    fc.property(fullyRatingMembersArbitrary, (members) => {
      const lead = explainMemberLead(...members);
      fc.pre(lead !== null);
      const gain = sumBy(lead.firstAdvantages, ({ points }) => points);
      const loss = sumBy(lead.secondAdvantages, ({ points }) => points);

      expect(gain - loss).toBeCloseTo(lead.first.unroundedScore - lead.second.unroundedScore, 7);
    }),
    PROPERTY_PARAMETERS,
  );
});
