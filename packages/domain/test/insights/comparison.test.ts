import { describe, expect, test } from 'vitest';

import {
  findBestIndexes,
  findBestScoreIndexes,
  selectComparedVisits,
  type VisitStatus,
} from '../../src';
import { buildMember, rankMemberVisits, rankStarredVisits, VISIT_IDS } from './profileFactories';

/** Selects among the visits a to e, whose scores fall in that order. */
function selectIds(
  statusesByVisitId: Record<string, VisitStatus>,
  selectedIds: string[] | null = null,
) {
  const visits = VISIT_IDS.map((id, index) => [
    id,
    { stars: 5 - index, status: statusesByVisitId[id] ?? 'active' },
  ]);
  const rankedVisits = rankStarredVisits(Object.fromEntries(visits));
  return selectComparedVisits(rankedVisits, selectedIds).map(({ visit }) => visit.id);
}

describe('selectComparedVisits', () => {
  test('opens on the top three', () => {
    expect(selectIds({})).toEqual(['a', 'b', 'c']);
  });

  test('skips rejected and unavailable visits', () => {
    expect(selectIds({ a: 'rejected', c: 'unavailable' })).toEqual(['b', 'd', 'e']);
  });

  test('adds a rejected visit when nothing else makes a pair', () => {
    expect(selectIds({ a: 'rejected', b: 'rejected', c: 'rejected', d: 'rejected' })).toEqual([
      'e',
      'a',
    ]);
  });

  test('opens on the shortlist, offers included', () => {
    expect(selectIds({ c: 'shortlisted', e: 'offered' })).toEqual(['c', 'e']);
  });

  test('completes a shortlist of one from the top', () => {
    expect(selectIds({ e: 'shortlisted' })).toEqual(['e', 'a', 'b']);
  });

  test('keeps the best four of a longer shortlist', () => {
    const statuses = Object.fromEntries(VISIT_IDS.map((id) => [id, 'shortlisted' as const]));

    expect(selectIds(statuses)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('prefers the selection to the shortlist', () => {
    expect(selectIds({ a: 'shortlisted', b: 'shortlisted' }, ['e', 'c'])).toEqual(['e', 'c']);
  });

  test('drops a deleted visit from the selection', () => {
    expect(selectIds({}, ['d', 'deleted', 'e'])).toEqual(['d', 'e']);
  });

  test('returns to the top three when one selected visit remains', () => {
    expect(selectIds({}, ['deleted', 'e'])).toEqual(['a', 'b', 'c']);
  });
});

describe('findBestIndexes', () => {
  test.each([
    { values: [3, 5, 4], best: 'highest', expected: [1] },
    { values: [3, 5, 4], best: 'lowest', expected: [0] },
    { values: [5, 2, 5], best: 'highest', expected: [0, 2] },
    { values: [null, 0, 80], best: 'lowest', expected: [1] },
    { values: [4, 4, 4], best: 'highest', expected: [] },
    { values: [4, null, 4], best: 'highest', expected: [] },
    { values: [null, null], best: 'highest', expected: [] },
  ] as const)('marks $expected as the $best of $values', ({ values, best, expected }) => {
    expect(findBestIndexes(values, best)).toEqual(expected);
  });

  test('ties the values that are displayed alike', () => {
    expect(findBestIndexes([5344.2, 5343.8, 6000], 'lowest', (value) => value.toFixed())).toEqual([
      0, 1,
    ]);
  });
});

describe('findBestScoreIndexes', () => {
  test('marks the only ranked visit when a rejected one scores lower', () => {
    const rankedVisits = rankStarredVisits({
      a: { stars: 4 },
      b: { stars: 3, status: 'rejected' },
    });

    expect(findBestScoreIndexes(rankedVisits)).toEqual([0]);
  });

  test('marks none when the scores are equal', () => {
    expect(findBestScoreIndexes(rankStarredVisits({ a: { stars: 4 }, b: { stars: 4 } }))).toEqual(
      [],
    );
  });

  test('never marks a provisional score', () => {
    const member = buildMember(
      { light: 5, shops: 1 },
      { a: { shops: 5 }, b: { light: 4 }, c: { light: 3 } },
    );

    expect(findBestScoreIndexes(rankMemberVisits([member]))).toEqual([1]);
  });
});
