import { expect, test } from 'vitest';

import { createVisitTextMatcher } from '../src';

const VISIT = { addressLabel: 'Rue d’Austerlitz, Presqu’île' };

test.each(['', 'AUSTER', "presqu'ile", ' île  rue '])('matches the query "%s"', (query) => {
  expect(createVisitTextMatcher(query)(VISIT)).toBe(true);
});

test('requires every word of the query', () => {
  expect(createVisitTextMatcher('rue vitton')(VISIT)).toBe(false);
});
