import {
  type Article,
  canManageSearch,
  MAX_OWNED_SEARCHES,
  type Search,
  type UserProfile,
} from '@property-visit-notes/domain';
import type { ChangeAuthor, ProfileUpdate, SearchCreation } from '@property-visit-notes/protocol';
import { SEED_ARTICLES } from '@property-visit-notes/seed-articles';

import type { Clock } from '../../../src/services/Clock';
import { FakeAccounts } from './FakeAccounts';
import { assertOrRefuse } from './RefusalError';
import { StoredSearch } from './StoredSearch';

/** The server's data, in memory, shared by any number of phones. It has no rate limits. */
export class FakeBackend {
  /** While false, every call of every phone is `unreachable`. */
  isReachable = true;
  articles: readonly Article[] = SEED_ARTICLES;
  readonly accounts: FakeAccounts;
  readonly searchesById = new Map<string, StoredSearch>();
  private readonly deletedSearchIds = new Set<string>();

  constructor(readonly clock: Clock) {
    this.accounts = new FakeAccounts(clock);
  }

  get searches(): StoredSearch[] {
    return [...this.searchesById.values()];
  }

  requireMembership(searchId: string, userId: string): StoredSearch {
    const search = this.searchesById.get(searchId);
    assertOrRefuse(search && search.isActiveMember(userId), 'membership_required');
    return search;
  }

  createSearch({ sequence, ...fields }: SearchCreation, author: ChangeAuthor): Search {
    const { id } = fields;
    const { userId } = author;
    assertOrRefuse(!this.deletedSearchIds.has(id), 'membership_required');
    const storedSearch = this.searchesById.get(id);
    if (storedSearch) {
      assertOrRefuse(storedSearch.isActiveMember(userId), 'permission_denied');
      return storedSearch.record;
    }
    assertOrRefuse(this.listOwnedSearches(userId).length < MAX_OWNED_SEARCHES, 'limit_exceeded');

    const search = new StoredSearch(id, this.clock);
    this.searchesById.set(id, search);
    const { displayName } = this.accounts.requireUser(userId);
    search.addMember({ userId, displayName, role: 'owner' });
    const createdAt = new Date(this.clock.getTime()).toISOString();
    const record = { ...fields, ownerId: userId, createdAt, updatedAt: 0 };
    return search.searchTable.createRow(record, author, sequence);
  }

  deleteSearch(searchId: string, userId: string): void {
    if (this.searchesById.has(searchId)) {
      const { record } = this.requireMembership(searchId, userId);
      assertOrRefuse(canManageSearch(userId, record), 'permission_denied');
    }
    this.searchesById.delete(searchId);
    this.deletedSearchIds.add(searchId);
  }

  updateProfile(userId: string, update: ProfileUpdate): UserProfile {
    const user = { ...this.accounts.requireUser(userId), ...update };
    this.accounts.usersById.set(userId, user);
    for (const { members } of this.searches) {
      members.updateRows((member) => member.userId === userId, { displayName: user.displayName });
    }
    return user;
  }

  deleteAccount(userId: string): void {
    for (const { id } of this.listOwnedSearches(userId)) this.deleteSearch(id, userId);
    for (const search of this.searches.filter(({ members }) => members.getRow(userId))) {
      for (const table of [search.members, search.priorities, search.ratings]) {
        table.deleteRows((row) => row.userId === userId);
      }
      for (const table of [search.criteria, search.visits, search.photos]) {
        table.updateRows(({ createdBy }) => createdBy === userId, { createdBy: null });
      }
      search.tombstones.writeRow({ recordType: 'member', recordId: userId });
    }
    this.accounts.endUserSessions(userId);
    this.accounts.usersById.delete(userId);
  }

  private listOwnedSearches(userId: string): StoredSearch[] {
    return this.searches.filter(({ record }) => record.ownerId === userId);
  }
}
