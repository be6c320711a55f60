import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { assessFirstChoice, type MemberInputs, type Visit } from '../../src';
import {
  buildMember,
  CRITERION_IDS,
  membersArbitrary,
  PROPERTY_PARAMETERS,
  rankMemberVisits,
} from './profileFactories';

interface MemberWeight {
  userId: string;
  criterionId: string;
  weight: number;
}

function assessMembers(members: MemberInputs[], fieldsByVisitId?: Record<string, Partial<Visit>>) {
  return assessFirstChoice(members, CRITERION_IDS, rankMemberVisits(members, fieldsByVisitId));
}

function rankAfterChange(members: MemberInputs[], { userId, criterionId, weight }: MemberWeight) {
  return rankMemberVisits(
    members.map((member) =>
      member.id === userId
        ? { ...member, weights: { ...member.weights, [criterionId]: weight } }
        : member,
    ),
  );
}

function measureChange(members: MemberInputs[], { userId, criterionId, weight }: MemberWeight) {
  return Math.abs(weight - members.find(({ id }) => id === userId)!.weights[criterionId]!);
}

/** Brute force: ranks every visit again under every possible change. */
function listOvertakingChanges(members: MemberInputs[], topVisitId: string) {
  const changes = members.flatMap(({ id: userId }) =>
    CRITERION_IDS.flatMap((criterionId) =>
      range(6).map((weight) => ({ userId, criterionId, weight })),
    ),
  );
  return changes.filter((change) => {
    const rankedVisits = rankAfterChange(members, change);
    const oldTop = rankedVisits.find(({ visit }) => visit.id === topVisitId);
    const newTop = rankedVisits.find(({ rank }) => rank === 1);
    return (
      (newTop?.visitScore.unroundedScore ?? 0) > (oldTop?.visitScore.unroundedScore ?? Infinity)
    );
  });
}

test('returns null with a single ranked visit', () => {
  expect(assessMembers([buildMember({ light: 1 }, { a: { light: 4 }, b: {} })])).toBeNull();
});

test('lists the visits tied with the first', () => {
  const member = buildMember({ light: 1 }, { a: { light: 4 }, b: { light: 4 }, c: { light: 3 } });

  expect(assessMembers([member])?.tiedVisits).toMatchObject([{ id: 'b' }]);
});

test.each(['rejected', 'unavailable'] as const)(
  'never lets a visit that is %s come first',
  (status) => {
    const member = buildMember(
      { light: 3, shops: 1 },
      { a: { light: 5, shops: 3 }, b: { light: 4, shops: 5 }, c: { light: 1, shops: 1 } },
    );

    expect(assessMembers([member], { b: { status } })?.weightChange).toBeNull();
  },
);

test('waits for the weight at which a provisional visit gets a rank', () => {
  // b scores 100 throughout, but has half of the weight rated only from shops at 4.
  const member = buildMember(
    { light: 2, quiet: 2, shops: 1 },
    { a: { light: 4, quiet: 4, shops: 4 }, b: { shops: 5 }, c: { light: 1, quiet: 1 } },
  );

  expect(assessMembers([member])?.weightChange).toMatchObject({ criterionId: 'shops', weight: 4 });
});

test('names the latest of two visits that would tie for first', () => {
  const member = buildMember(
    { light: 3, shops: 1 },
    { a: { light: 5, shops: 3 }, b: { light: 4, shops: 5 }, c: { light: 4, shops: 5 } },
  );

  const firstChoice = assessMembers([member], { c: { visitedAt: '2027-01-06T10:00:00.000Z' } });

  expect(firstChoice?.weightChange?.visit.id).toBe('c');
});

test('names the member whose weight would change the shared ranking', () => {
  // Alex's shops at 1 gives a 50 and b 90, so Everyone gives a 75 and b 85.
  const members = [
    buildMember({ light: 1 }, { a: { light: 5 }, b: { light: 4 } }, 'camille'),
    buildMember({ light: 1 }, { a: { light: 5, shops: 0 }, b: { light: 4, shops: 5 } }, 'alex'),
  ];

  expect(assessMembers(members)?.weightChange).toMatchObject({
    userId: 'alex',
    criterionId: 'shops',
    weight: 1,
    visit: { id: 'b' },
  });
});

test('suggests a weight that really ranks the named visit first', async () => {
  await fc.assert(
    fc.property(membersArbitrary, (members) => {
      const change = assessMembers(members)?.weightChange;
      fc.pre(!!change);

      const newTop = rankAfterChange(members, change).find(({ rank }) => rank === 1);

      expect(newTop?.visit.id).toBe(change.visit.id);
    }),
    PROPERTY_PARAMETERS,
  );
});

test('finds a change as small as brute force does, and none when it finds none', async () => {
  await fc.assert(
    fc.property(membersArbitrary, (members) => {
      const firstChoice = assessMembers(members);
      fc.pre(firstChoice !== null);
      const { visit, weightChange } = firstChoice;
      const sizes = listOvertakingChanges(members, visit.id).map((change) =>
        measureChange(members, change),
      );

      expect(weightChange ? measureChange(members, weightChange) : Infinity).toBe(
        Math.min(...sizes),
      );
    }),
    { ...PROPERTY_PARAMETERS, numRuns: 200 },
  );
});
