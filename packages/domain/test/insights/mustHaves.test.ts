import { expect, test } from 'vitest';

import { findMustHaveViolation } from '../../src';

const MUST_HAVE = { criterionId: 'quiet', minimumStars: 3 };

test.each([0, 2])('flags %i stars under a minimum of 3', (stars) => {
  expect(findMustHaveViolation(MUST_HAVE, { quiet: stars })).toEqual({ stars, minimumStars: 3 });
});

test.each([3, 5, null])('accepts the rating %s under a minimum of 3', (stars) => {
  expect(findMustHaveViolation(MUST_HAVE, { quiet: stars })).toBeNull();
});

test('accepts any rating without a minimum', () => {
  expect(findMustHaveViolation({ ...MUST_HAVE, minimumStars: null }, { quiet: 0 })).toBeNull();
});
