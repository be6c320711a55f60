import { describe, expect, test } from 'vitest';

import {
  averageVisitScores,
  computeScore,
  computeUnroundedScore,
  createVisitScorer,
} from '../../src';

describe('computeScore', () => {
  test.each([
    ['weights each rating', { light: 5, shops: 1 }, { light: 4, shops: 2 }, 73],
    ['rounds an exact 57.5 up', { light: 5, shops: 3 }, { light: 4, shops: 1 }, 58],
    ['counts 0 stars as a rating', { light: 1, shops: 1 }, { light: 5, shops: 0 }, 50],
    ['skips a null rating', { light: 1, shops: 1 }, { light: 5, shops: null }, 100],
    ['skips a missing rating', { light: 1, shops: 1 }, { light: 5 }, 100],
    ['skips a criterion of weight 0', { light: 0, shops: 1 }, { light: 5, shops: 1 }, 20],
    ['skips a criterion without a weight', { shops: 1 }, { light: 5, shops: 1 }, 20],
    ['returns 0 when every rating is 0', { light: 3 }, { light: 0 }, 0],
    ['returns null when every weight is 0', { light: 0 }, { light: 4 }, null],
    ['returns null when nothing is rated', { light: 5 }, {}, null],
  ])('%s', (_title, weights, ratings, expected) => {
    expect(computeScore(weights, ratings)).toBe(expected);
  });
});

test('computeUnroundedScore keeps the fraction', () => {
  expect(computeUnroundedScore({ light: 5, shops: 3 }, { light: 4, shops: 1 })).toBe(57.5);
});

describe('createVisitScorer', () => {
  const scoreRatings = createVisitScorer({ light: 3, quiet: 2, shops: 1, garden: 0 });

  test('marks a score provisional when less than half of the weight is rated', () => {
    expect(scoreRatings({ quiet: 5 }).isProvisional).toBe(true);
  });

  test('does not mark a score provisional when exactly half of the weight is rated', () => {
    expect(scoreRatings({ light: 5 }).isProvisional).toBe(false);
  });

  test('counts only the criteria with a weight above 0', () => {
    expect(scoreRatings({ light: 5, garden: 5 })).toMatchObject({
      ratedCount: 1,
      criterionCount: 3,
    });
  });
});

describe('averageVisitScores', () => {
  const scoreRatings = createVisitScorer({ light: 2, shops: 1 });

  test('averages the scores that exist', () => {
    const memberScores = [{ light: 5, shops: 5 }, { light: 2, shops: 2 }, {}].map(scoreRatings);

    expect(averageVisitScores(memberScores)).toMatchObject({ score: 70, memberCount: 2 });
  });

  test('has no score when no member has one', () => {
    expect(averageVisitScores([scoreRatings({})]).score).toBeNull();
  });

  test('is provisional when every score is', () => {
    const memberScores = [{ shops: 5 }, { shops: 2 }].map(scoreRatings);

    expect(averageVisitScores(memberScores).isProvisional).toBe(true);
  });

  test('is not provisional once one score is not', () => {
    const memberScores = [{ shops: 5 }, { light: 2 }].map(scoreRatings);

    expect(averageVisitScores(memberScores).isProvisional).toBe(false);
  });
});
