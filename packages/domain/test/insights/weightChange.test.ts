import { describe, expect, test } from 'vitest';

import { findMinimalWeightChange, findProfileWeightChange } from '../../src';
import { buildMember } from './profileFactories';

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

  test('waits for the weight at which a provisional visit gets a rank', () => {
    // b scores 100 throughout, but has half of the weight rated only from shops at 4.
    const ratings = { a: { light: 4, quiet: 4, shops: 4 }, b: { shops: 5 } };

    const change = findMinimalWeightChange({ light: 2, quiet: 2, shops: 1 }, ratings, 'a');

    expect(change).toEqual({ criterionId: 'shops', weight: 4, visitId: 'b' });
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
      criterionIds: ['quiet'],
      topRankedVisitId: 'a',
      otherVisitIds: ['b'],
    });

    expect(result).toBeNull();
  });
});
