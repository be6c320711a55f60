import { sortBy } from 'es-toolkit';

import { listPendingRequests, type PendingRequest } from '../database/pendingChangeQueries';
import { pullRemoteChanges } from './pullRemoteChanges';
import { pushRequest } from './pushRequest';
import { POLL_INTERVAL_MS } from './scheduleSyncs';
import type { SyncContext } from './SyncContext';

type RequestKind = `${PendingRequest['operation']} ${PendingRequest['recordType']}`;

// Parents go before their children, and deletions before the creations that they make room for.
const PUSH_ORDER: readonly RequestKind[] = [
  'delete search',
  'create search',
  'delete criterion',
  'delete visit',
  'delete photo',
  'update search',
  'create criterion',
  'update criterion',
  'update priority',
  'create visit',
  'update visit',
  'update ratings',
  'update checklist',
  'delete textConflict',
  'create photo',
];

/**
 * Sends the queue, one request at a time, and resolves with whether each one was answered. A request
 * that is rejected, or that the server cannot process, does not hold back the others.
 */
export async function pushPendingChanges(context: SyncContext): Promise<boolean> {
  const { clock } = context.services;
  const requests = sortBy(listPendingRequests(context.database), [
    ({ operation, recordType }) => PUSH_ORDER.indexOf(`${operation} ${recordType}`),
  ]);

  let isComplete = true;
  let nextPullAt = clock.getTime() + POLL_INTERVAL_MS;
  for (const request of requests) {
    const isAnswered = await pushRequest(context, request);
    if (!isAnswered) isComplete = false;
    // In an outage the poll fails too, which ends the sync. A long push must not delay the polls.
    if (!isAnswered || clock.getTime() >= nextPullAt) {
      await pullRemoteChanges(context);
      nextPullAt = clock.getTime() + POLL_INTERVAL_MS;
    }
  }
  return isComplete;
}
