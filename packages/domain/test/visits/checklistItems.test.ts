import { expect, test } from 'vitest';

import {
  computeChecklistProgress,
  listChecklistCategories,
  LISTING_TYPES,
  recordIdSchema,
} from '../../src';

test.each(LISTING_TYPES)('a %s has 20 distinct item ids that can be synced', (listingType) => {
  const itemIds = listChecklistCategories(listingType).flatMap(({ itemIds }) => itemIds);

  expect(itemIds).toHaveLength(20);
  expect(new Set(itemIds.map((id) => recordIdSchema.parse(id))).size).toBe(20);
});

test('counts passed and failed items as checked', () => {
  const checklist = { damp: 'passed', roof: 'failed', noise: 'unchecked' } as const;

  expect(computeChecklistProgress({ listingType: 'sale', checklist })).toEqual({
    itemCount: 20,
    checkedCount: 2,
    failedItemIds: ['roof'],
  });
});

test('ignores unknown items and those of the other listing type', () => {
  const checklist = { roof: 'failed', unknownItem: 'failed' } as const;

  expect(computeChecklistProgress({ listingType: 'rent', checklist })).toMatchObject({
    checkedCount: 0,
    failedItemIds: [],
  });
});
