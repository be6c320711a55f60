import { expect, test } from 'vitest';

import { canManageRecord, canManageSearch } from '../src';

const search = { ownerId: 'owner' };

test.each([
  ['owner', true],
  ['member', false],
])('canManageSearch for the %s is %s', (userId, expected) => {
  expect(canManageSearch(userId, search)).toBe(expected);
});

test.each([
  ['owner', true],
  ['creator', true],
  ['member', false],
])('canManageRecord for the %s is %s', (userId, expected) => {
  expect(canManageRecord(userId, search, { createdBy: 'creator' })).toBe(expected);
});
