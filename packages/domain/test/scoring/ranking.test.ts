import { describe, expect, test } from 'vitest';

import {
  createVisitScorer,
  type RankedVisit,
  rankVisits,
  sortRankedVisits,
  type Visit,
} from '../../src';
import { buildVisit } from '../factories';

const scoreRatings = createVisitScorer({ light: 5, quiet: 4, shops: 1 });

function rankSamples(samples: (Partial<Visit> & { stars?: Record<string, number> })[]) {
  return rankVisits(samples.map(buildVisit), (visit) =>
    scoreRatings(samples.find(({ id }) => id === visit.id)?.stars ?? {}),
  );
}

function listIds(rankedVisits: readonly RankedVisit[]) {
  return rankedVisits.map(({ visit }) => visit.id);
}

describe('rankVisits', () => {
  test('orders two visits that both show 58 by their unrounded score', () => {
    const rankedVisits = rankSamples([
      { id: 'a', stars: { light: 2, quiet: 4 } },
      { id: 'b', stars: { light: 2, quiet: 4, shops: 3 } },
    ]);

    expect(listIds(rankedVisits)).toEqual(['b', 'a']);
  });

  test('puts the latest visit first among equal scores', () => {
    const rankedVisits = rankSamples([
      { id: 'earlier', stars: { light: 3 }, visitedAt: '2027-01-01T10:00:00.000Z' },
      { id: 'later', stars: { light: 3 }, visitedAt: '2027-01-02T10:00:00.000Z' },
    ]);

    expect(listIds(rankedVisits)).toEqual(['later', 'earlier']);
  });

  test('puts an unscored visit after a score of 0', () => {
    const rankedVisits = rankSamples([{ id: 'unscored' }, { id: 'zero', stars: { light: 0 } }]);

    expect(listIds(rankedVisits)).toEqual(['zero', 'unscored']);
  });

  test.each([
    ['provisional', { stars: { shops: 5 } }],
    ['rejected', { stars: { light: 5 }, status: 'rejected' }],
    ['unavailable', { stars: { light: 5 }, status: 'unavailable' }],
  ])('keeps the position of a visit that is %s, without a rank', (_title, sample) => {
    const rankedVisits = rankSamples([
      { id: 'low', stars: { light: 1 } },
      { id: 'high', ...sample },
    ]);

    expect(rankedVisits.map(({ visit, rank }) => [visit.id, rank])).toEqual([
      ['high', null],
      ['low', 1],
    ]);
  });
});

describe('sortRankedVisits', () => {
  test('sorts by latest date', () => {
    const rankedVisits = rankSamples([
      { id: 'earlier', stars: { light: 5 }, visitedAt: '2027-01-01T10:00:00.000Z' },
      { id: 'later', visitedAt: '2027-01-02T10:00:00.000Z' },
    ]);

    expect(listIds(sortRankedVisits(rankedVisits, 'date', 'sale'))).toEqual(['later', 'earlier']);
  });

  test('sorts by price within each listing type', () => {
    const rankedVisits = rankSamples([
      { id: 'rental', listingType: 'rent', price: 900 },
      { id: 'expensive', price: 400_000 },
      { id: 'cheap', price: 100_000 },
    ]);

    expect(listIds(sortRankedVisits(rankedVisits, 'price', 'sale'))).toEqual([
      'cheap',
      'expensive',
      'rental',
    ]);
  });
});
