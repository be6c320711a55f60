import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  computeUnroundedScore,
  findMinimalWeightChange,
  findProfileWeightChange,
  type MemberInputs,
  type WeightChange,
} from '../../src';
import {
  buildMember,
  CRITERION_IDS,
  membersArbitrary,
  PROPERTY_PARAMETERS,
  VISIT_IDS,
} from './profileFactories';

/** Brute force: returns every smallest change that gives a visit a higher score than `a`. */
function listMinimalChanges({ weights, ratingsByVisitId }: MemberInputs) {
  const measureChange = ({ criterionId, weight }: WeightChange) =>
    Math.abs(weight - weights[criterionId]!);
  const changes = CRITERION_IDS.flatMap((criterionId) =>
    range(6).flatMap((weight) => VISIT_IDS.map((visitId) => ({ criterionId, weight, visitId }))),
  ).filter((change) => {
    const changedWeights = { ...weights, [change.criterionId]: change.weight };
    const topScore = computeUnroundedScore(changedWeights, ratingsByVisitId.a!);
    const score = computeUnroundedScore(changedWeights, ratingsByVisitId[change.visitId]!);
    return measureChange(change) > 0 && topScore !== null && score !== null && score > topScore;
  });
  const minimalSize = Math.min(...changes.map(measureChange));
  return changes.filter((change) => measureChange(change) === minimalSize);
}

describe('findMinimalWeightChange', () => {
  test('passes over a change that only ties', () => {
    // The lead of a in weighted stars is 4 + 4 − 4 × commute, which is 0 with commute at 2.
    const ratings = {
      a: { light: 5, quiet: 4, commute: 1 },
      b: { light: 4, quiet: 3, commute: 5 },
    };

    const change = findMinimalWeightChange({ light: 4, quiet: 4, commute: 1 }, ratings, 'a');

    expect(change).toEqual({ criterionId: 'commute', weight: 3, visitId: 'b' });
  });

  test('lowers a weight when no raise is possible', () => {
    const ratings = { a: { light: 5, shops: 3 }, b: { light: 2, shops: 4 } };

    const change = findMinimalWeightChange({ light: 3, shops: 5 }, ratings, 'a');

    expect(change).toEqual({ criterionId: 'light', weight: 1, visitId: 'b' });
  });

  test.each([{ light: 1, shops: 0 }, { light: 1 }] as Record<string, number>[])(
    'raises an ignored criterion from the weights %o',
    (weights) => {
      const ratings = { a: { light: 5, shops: 0 }, b: { light: 4, shops: 5 } };

      const change = findMinimalWeightChange(weights, ratings, 'a');

      expect(change).toEqual({ criterionId: 'shops', weight: 1, visitId: 'b' });
    },
  );

  test('names the highest of several overtaking visits', () => {
    const ratings = {
      a: { light: 5, shops: 0 },
      b: { light: 4, shops: 3 },
      c: { light: 4, shops: 5 },
    };

    expect(findMinimalWeightChange({ light: 1, shops: 0 }, ratings, 'a')?.visitId).toBe('c');
  });

  test('counts a visit whose score is provisional', () => {
    // b scores 80 throughout. With shops at 2, a falls from 83.3 to 71.4.
    const ratings = { a: { light: 5, shops: 0 }, b: { shops: 4 } };

    const change = findMinimalWeightChange({ light: 5, shops: 1 }, ratings, 'a');

    expect(change).toEqual({ criterionId: 'shops', weight: 2, visitId: 'b' });
  });

  test('returns one of the changes that brute force finds, or null without one', async () => {
    await fc.assert(
      fc.property(membersArbitrary, ([member]) => {
        const expectedChanges = listMinimalChanges(member!);

        const change = findMinimalWeightChange(member!.weights, member!.ratingsByVisitId, 'a');

        expect(expectedChanges.length > 0 ? expectedChanges : [null]).toContainEqual(change);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test('does not count a change that leaves the top-ranked visit without a score', () => {
    const ratings = { a: { light: 5 }, b: { light: 1, shops: 1 } };

    expect(findMinimalWeightChange({ light: 1, shops: 1 }, ratings, 'a')).toBeNull();
  });

  test('returns null when the top-ranked visit is as good on every criterion', () => {
    const ratings = { a: { light: 5, shops: 3 }, b: { light: 4, shops: 3 } };

    expect(findMinimalWeightChange({ light: 3, shops: 3 }, ratings, 'a')).toBeNull();
  });

  test('returns null for a single visit', () => {
    expect(findMinimalWeightChange({ light: 3 }, { a: { light: 2 } }, 'a')).toBeNull();
  });
});

describe('findProfileWeightChange', () => {
  test('does not take floating-point error for a lead', () => {
    // Both visits get 20/3, 40/3 and 80/3, in orders whose floating-point sums differ.
    const [low, medium, high] = [
      { light: 1, shops: 0 },
      { light: 2, shops: 0 },
      { light: 4, shops: 0 },
    ];
    const members = [
      { a: low, b: medium },
      { a: medium, b: high },
      { a: high, b: low },
    ].map((ratings) => buildMember({ light: 1, shops: 2 }, ratings));

    const result = findProfileWeightChange({
      members,
      criterionIds: CRITERION_IDS,
      topRankedVisitId: 'a',
      otherVisitIds: ['b'],
      // Nobody rated quiet, so its weight changes no score.
      canComeFirst: (_sums, { criterionId }) => criterionId === 'quiet',
    });

    expect(result).toBeNull();
  });
});
