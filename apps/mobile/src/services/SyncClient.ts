import type {
  Criterion,
  Invitation,
  Photo,
  Priority,
  Search,
  Visit,
  VisitRatings,
} from '@property-visit-notes/domain';
import type {
  CriterionCreation,
  FieldChanges,
  PhotoCreation,
  RemoteChanges,
  SearchCreation,
  SearchList,
  VisitCreation,
} from '@property-visit-notes/protocol';

import type { ApiResult } from './ApiResult';

type Response<Value = void> = Promise<ApiResult<Value>>;

/** The shared database, as the user whose tokens are in `TokenStorage`. */
export interface SyncClient {
  listSearches(): Response<SearchList>;
  getChanges(searchId: string, since: number): Response<RemoteChanges>;

  createSearch(creation: SearchCreation): Response<Search>;
  updateSearch(searchId: string, changes: FieldChanges): Response<Search>;
  deleteSearch(searchId: string): Response;

  createCriterion(searchId: string, creation: CriterionCreation): Response<Criterion>;
  updateCriterion(
    searchId: string,
    criterionId: string,
    changes: FieldChanges,
  ): Response<Criterion>;
  deleteCriterion(searchId: string, criterionId: string): Response;
  updatePriority(searchId: string, criterionId: string, changes: FieldChanges): Response<Priority>;

  createVisit(searchId: string, creation: VisitCreation): Response<Visit>;
  updateVisit(searchId: string, visitId: string, changes: FieldChanges): Response<Visit>;
  deleteVisit(searchId: string, visitId: string): Response;
  updateRatings(searchId: string, visitId: string, changes: FieldChanges): Response<VisitRatings>;
  updateChecklist(searchId: string, visitId: string, changes: FieldChanges): Response<Visit>;
  dismissTextConflict(searchId: string, visitId: string, conflictId: string): Response;

  createPhoto(searchId: string, creation: PhotoCreation): Response<Photo>;
  deletePhoto(searchId: string, photoId: string): Response;

  listInvitations(searchId: string, signal?: AbortSignal): Response<Invitation[]>;
  createInvitation(searchId: string): Response<Invitation>;
  revokeInvitation(searchId: string, invitationId: string): Response;
  redeemInvitation(code: string): Response<{ searchId: string }>;
  /** With the caller's own `userId`, leaves the search. */
  revokeMember(searchId: string, userId: string): Response;
}
