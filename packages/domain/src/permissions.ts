import type { Search } from './entities/search';

/** Editing or deleting the search, inviting, seeing invitation codes and revoking. */
export function canManageSearch(userId: string, search: Pick<Search, 'ownerId'>): boolean {
  return search.ownerId === userId;
}

/** Renaming or deleting a criterion, and deleting a visit or a photo. */
export function canManageRecord(
  userId: string,
  search: Pick<Search, 'ownerId'>,
  record: { createdBy: string | null },
): boolean {
  return canManageSearch(userId, search) || record.createdBy === userId;
}

export function canLeaveSearch(userId: string, search: Pick<Search, 'ownerId'>): boolean {
  return search.ownerId !== userId;
}
