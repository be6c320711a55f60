import type { Search } from '@property-visit-notes/domain';
import {
  type SearchCreation,
  searchCreationSchema,
  type SearchList,
} from '@property-visit-notes/protocol';

import type { ApiResult } from '../../src/services/ApiResult';
import type { SyncClient } from '../../src/services/SyncClient';
import {
  createCriterion,
  deleteCriterion,
  updateCriterion,
  updatePriority,
} from './backend/criterionCommands';
import {
  createInvitation,
  listInvitations,
  redeemInvitation,
  revokeInvitation,
} from './backend/invitationCommands';
import { createPhoto, deletePhoto } from './backend/photoCommands';
import { parseRequest } from './backend/RefusalError';
import { listSearches, revokeMember, updateSearch } from './backend/searchCommands';
import type { SearchAccess } from './backend/StoredSearch';
import {
  createVisit,
  deleteVisit,
  dismissTextConflict,
  updateChecklist,
  updateRatings,
  updateVisit,
} from './backend/visitCommands';
import type { FakeConnection } from './FakeConnection';

export class InMemorySyncClient implements SyncClient {
  readonly getChanges = this.bindCommand(({ search }, since: number) => search.getChanges(since));
  readonly updateSearch = this.bindCommand(updateSearch);
  readonly createCriterion = this.bindCommand(createCriterion);
  readonly updateCriterion = this.bindCommand(updateCriterion);
  readonly deleteCriterion = this.bindCommand(deleteCriterion);
  readonly updatePriority = this.bindCommand(updatePriority);
  readonly createVisit = this.bindCommand(createVisit);
  readonly updateVisit = this.bindCommand(updateVisit);
  readonly deleteVisit = this.bindCommand(deleteVisit);
  readonly updateRatings = this.bindCommand(updateRatings);
  readonly updateChecklist = this.bindCommand(updateChecklist);
  readonly dismissTextConflict = this.bindCommand(dismissTextConflict);
  readonly createPhoto = this.bindCommand(createPhoto);
  readonly deletePhoto = this.bindCommand(deletePhoto);
  readonly listInvitations = this.bindCommand(listInvitations);
  readonly createInvitation = this.bindCommand(createInvitation);
  readonly revokeInvitation = this.bindCommand(revokeInvitation);
  readonly revokeMember = this.bindCommand(revokeMember);

  constructor(private readonly connection: FakeConnection) {}

  listSearches(): Promise<ApiResult<SearchList>> {
    const { backend } = this.connection;
    return this.connection.runAsUser(({ userId }) => listSearches(backend, userId));
  }

  createSearch(creation: SearchCreation): Promise<ApiResult<Search>> {
    const { backend } = this.connection;
    return this.connection.runAsUser((author) =>
      backend.createSearch(parseRequest(searchCreationSchema, creation), author),
    );
  }

  deleteSearch(searchId: string): Promise<ApiResult> {
    const { backend } = this.connection;
    return this.connection.runAsUser(({ userId }) => backend.deleteSearch(searchId, userId));
  }

  redeemInvitation(code: string): Promise<ApiResult<{ searchId: string }>> {
    const { backend } = this.connection;
    return this.connection.runAsUser(({ userId }) => redeemInvitation(backend, code, userId));
  }

  /** Returns a method that checks the membership of `searchId`, then runs `command` there. */
  private bindCommand<Inputs extends unknown[], Value>(
    command: (access: SearchAccess, ...inputs: Inputs) => Value,
  ): (searchId: string, ...inputs: Inputs) => Promise<ApiResult<Value>> {
    return (searchId, ...inputs) =>
      this.connection.runAsMember(searchId, (access) => command(access, ...inputs));
  }
}
