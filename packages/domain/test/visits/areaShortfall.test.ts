import { expect, test } from 'vitest';

import { computeAreaShortfall } from '../../src';

test.each([
  { goal: 'buy', targetArea: 65, areaM2: 61, expected: 4 },
  { goal: 'rent', targetArea: 48.3, areaM2: 48.1, expected: 0.2 },
  { goal: 'buy', targetArea: 65, areaM2: 65, expected: null },
  { goal: 'buy', targetArea: null, areaM2: 20, expected: null },
  { goal: 'sell', targetArea: 130, areaM2: 90, expected: null },
] as const)(
  '$areaM2 m² against $targetArea in a $goal search gives $expected',
  ({ areaM2, expected, ...search }) => {
    expect(computeAreaShortfall({ areaM2 }, search)).toBe(expected);
  },
);
