import { canLeaveSearch, canManageSearch, type Search } from '@property-visit-notes/domain';
import {
  type FieldChanges,
  type SearchList,
  searchPatchSchema,
} from '@property-visit-notes/protocol';
import { pick } from 'es-toolkit';

import type { FakeBackend } from './FakeBackend';
import { assertOrRefuse, parseRequest } from './RefusalError';
import type { SearchAccess } from './StoredSearch';

export function assertOwner({ search, author }: SearchAccess): void {
  assertOrRefuse(canManageSearch(author.userId, search.record), 'permission_denied');
}

export function listSearches(backend: FakeBackend, userId: string): SearchList {
  const searches = backend.searches
    .filter((search) => search.isActiveMember(userId))
    .map(({ record, syncTimestamp }) => ({
      ...pick(record, ['id', 'ownerId', 'title', 'goal']),
      syncTimestamp,
    }));
  return { serverTime: backend.clock.getTime(), searches };
}

export function updateSearch({ search, author }: SearchAccess, changes: FieldChanges): Search {
  const patch = parseRequest(searchPatchSchema, { changes });
  assertOwner({ search, author });
  return search.searchTable.mergeRow(search.record, patch.changes, author);
}

export function revokeMember({ search, author }: SearchAccess, userId: string): void {
  if (userId !== author.userId) assertOwner({ search, author });
  assertOrRefuse(canLeaveSearch(userId, search.record), 'permission_denied');
  const member = search.members.getRow(userId);
  assertOrRefuse(member, 'not_found');
  search.members.writeRow({ ...member, isActive: false });
}
