import type { ChecklistState } from '../entities/checklist';
import type { ListingType, Visit } from '../entities/visit';

// The ids are keys of stored and synced checklists: never rename or reuse one.
const COMMON_CATEGORIES = [
  { id: 'rooms', itemIds: ['damp', 'cracks', 'windows', 'noise', 'signal'] },
  { id: 'water', itemIds: ['waterPressure', 'drains', 'ventilation'] },
  { id: 'energy', itemIds: ['fuseBox', 'sockets', 'heating'] },
] as const;

const CATEGORIES_BY_LISTING_TYPE = {
  sale: [
    ...COMMON_CATEGORIES,
    { id: 'building', itemIds: ['roof', 'facade', 'cellar', 'surroundings'] },
    {
      id: 'paperwork',
      itemIds: ['diagnostics', 'area', 'runningCosts', 'plannedWorks', 'permits'],
    },
  ],
  rent: [
    ...COMMON_CATEGORIES,
    { id: 'dailyLife', itemIds: ['appliances', 'locks', 'pests', 'surroundings'] },
    { id: 'paperwork', itemIds: ['diagnostics', 'area', 'rentCap', 'rentalCharges', 'deposit'] },
  ],
} as const;

type CategoryDefinition = (typeof CATEGORIES_BY_LISTING_TYPE)[ListingType][number];
export type ChecklistCategoryId = CategoryDefinition['id'];
export type ChecklistItemId = CategoryDefinition['itemIds'][number];

interface ChecklistCategory {
  id: ChecklistCategoryId;
  itemIds: readonly ChecklistItemId[];
}

interface ChecklistProgress {
  itemCount: number;
  /** The items that passed or failed. */
  checkedCount: number;
  failedItemIds: ChecklistItemId[];
}

export function listChecklistCategories(listingType: ListingType): readonly ChecklistCategory[] {
  return CATEGORIES_BY_LISTING_TYPE[listingType];
}

export function getChecklistState(
  { checklist }: Pick<Visit, 'checklist'>,
  itemId: ChecklistItemId,
): ChecklistState {
  return checklist[itemId] ?? 'unchecked';
}

/** Ignores the stored items that are not in the checklist of the visit's `listingType`. */
export function computeChecklistProgress(
  visit: Pick<Visit, 'listingType' | 'checklist'>,
): ChecklistProgress {
  const itemIds = listChecklistCategories(visit.listingType).flatMap(({ itemIds }) => itemIds);
  return {
    itemCount: itemIds.length,
    checkedCount: itemIds.filter((id) => getChecklistState(visit, id) !== 'unchecked').length,
    failedItemIds: itemIds.filter((id) => getChecklistState(visit, id) === 'failed'),
  };
}
