import type {
  Criterion,
  Invitation,
  Photo,
  Priority,
  Search,
  Visit,
  VisitRatings,
} from '@property-visit-notes/domain';
import {
  type CriterionCreation,
  criterionSchema,
  type FieldChanges,
  invitationSchema,
  type PhotoCreation,
  photoSchema,
  prioritySchema,
  redemptionSchema,
  type RemoteChanges,
  remoteChangesSchema,
  type SearchCreation,
  type SearchList,
  searchListSchema,
  searchSchema,
  type VisitCreation,
  visitRatingsSchema,
  visitSchema,
} from '@property-visit-notes/protocol';
import type { z } from 'zod';

import type { ApiResult } from '../../services/ApiResult';
import type { SyncClient } from '../../services/SyncClient';
import type { AuthorizedHttpClient } from './AuthorizedHttpClient';
import { buildSearchPath } from './buildSearchPath';
import { createJsonParser, parseEmptyResponse } from './responses';

type PendingResult<Value = void> = Promise<ApiResult<Value>>;

/** Record writes are safe to retry: the phone chooses the ids, and each change has a `sequence`. */
export class HttpSyncClient implements SyncClient {
  constructor(private readonly client: AuthorizedHttpClient) {}

  listSearches(): PendingResult<SearchList> {
    return this.sendGet('/searches', searchListSchema);
  }

  getChanges(searchId: string, since: number): PendingResult<RemoteChanges> {
    const path = buildSearchPath(searchId, 'changes');
    return this.sendGet(`${path}?since=${since}`, remoteChangesSchema);
  }

  createSearch(creation: SearchCreation): PendingResult<Search> {
    return this.sendPost('/searches', creation, searchSchema);
  }

  updateSearch(searchId: string, changes: FieldChanges): PendingResult<Search> {
    return this.sendPatch(buildSearchPath(searchId), changes, searchSchema);
  }

  deleteSearch(searchId: string): PendingResult {
    return this.sendDelete(buildSearchPath(searchId));
  }

  createCriterion(searchId: string, creation: CriterionCreation): PendingResult<Criterion> {
    return this.sendPost(buildSearchPath(searchId, 'criteria'), creation, criterionSchema);
  }

  updateCriterion(
    searchId: string,
    criterionId: string,
    changes: FieldChanges,
  ): PendingResult<Criterion> {
    const path = buildSearchPath(searchId, 'criteria', criterionId);
    return this.sendPatch(path, changes, criterionSchema);
  }

  deleteCriterion(searchId: string, criterionId: string): PendingResult {
    return this.sendDelete(buildSearchPath(searchId, 'criteria', criterionId));
  }

  updatePriority(
    searchId: string,
    criterionId: string,
    changes: FieldChanges,
  ): PendingResult<Priority> {
    const path = buildSearchPath(searchId, 'priorities', criterionId);
    return this.sendPatch(path, changes, prioritySchema);
  }

  createVisit(searchId: string, creation: VisitCreation): PendingResult<Visit> {
    return this.sendPost(buildSearchPath(searchId, 'visits'), creation, visitSchema);
  }

  updateVisit(searchId: string, visitId: string, changes: FieldChanges): PendingResult<Visit> {
    return this.sendPatch(buildSearchPath(searchId, 'visits', visitId), changes, visitSchema);
  }

  deleteVisit(searchId: string, visitId: string): PendingResult {
    return this.sendDelete(buildSearchPath(searchId, 'visits', visitId));
  }

  updateRatings(
    searchId: string,
    visitId: string,
    changes: FieldChanges,
  ): PendingResult<VisitRatings> {
    const path = buildSearchPath(searchId, 'visits', visitId, 'ratings');
    return this.sendPatch(path, changes, visitRatingsSchema);
  }

  updateChecklist(searchId: string, visitId: string, changes: FieldChanges): PendingResult<Visit> {
    const path = buildSearchPath(searchId, 'visits', visitId, 'checklist');
    return this.sendPatch(path, changes, visitSchema);
  }

  dismissTextConflict(searchId: string, visitId: string, conflictId: string): PendingResult {
    const path = buildSearchPath(searchId, 'visits', visitId, 'text-conflicts', conflictId);
    return this.sendDelete(path);
  }

  createPhoto(searchId: string, creation: PhotoCreation): PendingResult<Photo> {
    return this.sendPost(buildSearchPath(searchId, 'photos'), creation, photoSchema);
  }

  deletePhoto(searchId: string, photoId: string): PendingResult {
    return this.sendDelete(buildSearchPath(searchId, 'photos', photoId));
  }

  listInvitations(searchId: string, signal?: AbortSignal): PendingResult<Invitation[]> {
    return this.sendGet(buildSearchPath(searchId, 'invitations'), invitationSchema.array(), signal);
  }

  createInvitation(searchId: string): PendingResult<Invitation> {
    return this.client.sendRequest({
      method: 'POST',
      path: buildSearchPath(searchId, 'invitations'),
      body: {},
      parseResponse: createJsonParser(invitationSchema),
      // Each request creates another code.
      canRetry: false,
    });
  }

  revokeInvitation(searchId: string, invitationId: string): PendingResult {
    return this.sendDelete(buildSearchPath(searchId, 'invitations', invitationId));
  }

  redeemInvitation(code: string): PendingResult<{ searchId: string }> {
    return this.sendPost('/invitations/redeem', { code }, redemptionSchema);
  }

  revokeMember(searchId: string, userId: string): PendingResult {
    return this.client.sendRequest({
      method: 'DELETE',
      path: buildSearchPath(searchId, 'members', userId),
      parseResponse: parseEmptyResponse,
      // A user who has left is refused as a non-member.
      canRetry: false,
    });
  }

  private sendGet<Value>(
    path: string,
    schema: z.ZodType<Value>,
    signal?: AbortSignal,
  ): PendingResult<Value> {
    const parseResponse = createJsonParser(schema);
    return this.client.sendRequest({ method: 'GET', path, parseResponse, signal });
  }

  private sendPost<Value>(
    path: string,
    body: object,
    schema: z.ZodType<Value>,
  ): PendingResult<Value> {
    const parseResponse = createJsonParser(schema);
    return this.client.sendRequest({ method: 'POST', path, body, parseResponse });
  }

  private sendPatch<Value>(
    path: string,
    changes: FieldChanges,
    schema: z.ZodType<Value>,
  ): PendingResult<Value> {
    const parseResponse = createJsonParser(schema);
    return this.client.sendRequest({ method: 'PATCH', path, body: { changes }, parseResponse });
  }

  private sendDelete(path: string): PendingResult {
    return this.client.sendRequest({ method: 'DELETE', path, parseResponse: parseEmptyResponse });
  }
}
