import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  computeScore,
  findVisitsToCheck,
  listVisitsToRate,
  type MemberInputs,
  type Visit,
} from '../../src';
import {
  buildMember,
  membersArbitrary,
  PROPERTY_PARAMETERS,
  rankMemberVisits,
  rankStarredVisits,
  VISIT_IDS,
} from './profileFactories';

const WEIGHTS = { light: 1, quiet: 1 };
const RATINGS_SCORING_80 = { light: 4, quiet: 4 };

function findVisits(members: MemberInputs[], fieldsByVisitId?: Record<string, Partial<Visit>>) {
  return findVisitsToCheck(members, rankMemberVisits(members, fieldsByVisitId));
}

function completeWithFiveStars(member: MemberInputs, visitId: string) {
  const ratings = member.ratingsByVisitId[visitId]!;
  if (computeScore(member.weights, ratings) === null) return member;
  return buildMember(member.weights, { [visitId]: mapValues(ratings, (stars) => stars ?? 5) });
}

describe('findVisitsToCheck', () => {
  test('lists a visit that its missing rating could put first', () => {
    const member = buildMember(WEIGHTS, { a: RATINGS_SCORING_80, b: { light: 4 } });

    expect(findVisits([member])).toMatchObject([
      { visit: { id: 'b' }, highestPossibleScore: 90, missingRatingCount: 1 },
    ]);
  });

  test('leaves out a visit that could only tie', () => {
    expect(findVisits([buildMember(WEIGHTS, { a: RATINGS_SCORING_80, b: { light: 3 } })])).toEqual(
      [],
    );
  });

  test('leaves out a visit without any rating', () => {
    expect(findVisits([buildMember(WEIGHTS, { a: RATINGS_SCORING_80, b: {} })])).toEqual([]);
  });

  test('leaves out an unavailable visit', () => {
    const member = buildMember(WEIGHTS, { a: RATINGS_SCORING_80, b: { light: 4 } });

    expect(findVisits([member], { b: { status: 'unavailable' } })).toEqual([]);
  });

  test('lists every partly rated visit, highest possible score first, while none has a rank', () => {
    const member = buildMember(
      { light: 1, shops: 2, quiet: 5 },
      { a: { shops: 2 }, b: { light: 1 } },
    );

    expect(findVisits([member])).toMatchObject([
      { visit: { id: 'b' }, highestPossibleScore: 90 },
      { visit: { id: 'a' }, highestPossibleScore: 85 },
    ]);
  });

  test('names the members who have ratings left', () => {
    const members = [
      buildMember(WEIGHTS, { a: RATINGS_SCORING_80, b: RATINGS_SCORING_80 }, 'camille'),
      buildMember(WEIGHTS, { b: { light: 4 } }, 'alex'),
      buildMember(WEIGHTS, {}, 'mum'),
    ];

    expect(findVisits(members)).toMatchObject([{ highestPossibleScore: 85, userIds: ['alex'] }]);
  });

  test('lists exactly the visits that five more stars on each missing rating take above the first', async () => {
    await fc.assert(
      fc.property(membersArbitrary, (members) => {
        const top = rankMemberVisits(members).find(({ rank }) => rank === 1);
        fc.pre(top !== undefined);
        const expectedIds = VISIT_IDS.filter((visitId) => visitId !== top.visit.id).filter(
          (visitId) => {
            const { visitScore } = rankMemberVisits(
              members.map((member) => completeWithFiveStars(member, visitId)),
            ).find(({ visit }) => visit.id === visitId)!;
            return (visitScore.unroundedScore ?? 0) > top.visitScore.unroundedScore!;
          },
        );

        expect(
          findVisits(members)
            .map(({ visit }) => visit.id)
            .sort(),
        ).toEqual(expectedIds);
      }),
      PROPERTY_PARAMETERS,
    );
  });
});

describe('listVisitsToRate', () => {
  const nowMs = Date.parse('2027-01-08T12:00:00.000Z');

  test('lists an unrated past visit', () => {
    expect(listVisitsToRate(rankStarredVisits({ a: {} }), nowMs)).toHaveLength(1);
  });

  test.each([
    ['ranked', { stars: 3 }],
    ['rejected', { status: 'rejected' }],
    ['upcoming', { visitedAt: '2027-01-09T10:00:00.000Z' }],
  ] as const)('leaves out a visit that is %s', (_state, fields) => {
    expect(listVisitsToRate(rankStarredVisits({ a: fields }), nowMs)).toEqual([]);
  });
});
