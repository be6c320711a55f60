import type { ErrorCode } from '@property-visit-notes/protocol';
import { and, eq, inArray, isNotNull, min, ne, or, sql, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Database } from './openDatabase';
import { type PendingChange, pendingChanges } from './schema';

/** Identifies the queue entries that travel in one HTTP request. */
export type PendingRequest = Pick<
  PendingChange,
  'searchId' | 'operation' | 'recordType' | 'recordId' | 'visitId'
>;

export interface RejectedRequest extends PendingRequest {
  rejectionCode: ErrorCode;
}

const { searchId, operation, recordType, recordId, visitId, sequence, rejectionCode } =
  pendingChanges;
const REQUEST_COLUMNS = { searchId, operation, recordType, recordId, visitId };

export function matchRequest(request: Omit<PendingRequest, 'visitId'>): SQL | undefined {
  return and(
    eq(searchId, request.searchId),
    eq(operation, request.operation),
    eq(recordId, request.recordId),
    eq(recordType, request.recordType),
  );
}

/** Oldest first, rejected ones included. */
export function listPendingRequests(database: Database): PendingRequest[] {
  return database
    .select(REQUEST_COLUMNS)
    .from(pendingChanges)
    .groupBy(searchId, operation, recordId, recordType)
    .orderBy(min(sequence))
    .all();
}

export function listRejectedRequests(database: Database): RejectedRequest[] {
  const rows = database
    .select({ ...REQUEST_COLUMNS, rejectionCode: sql<ErrorCode>`${rejectionCode}` })
    .from(pendingChanges)
    .where(isNotNull(rejectionCode))
    .all();
  // With DISTINCT, SQLite scans the whole queue instead of the index of rejected entries.
  return uniqBy(rows, (row) => JSON.stringify(row));
}

export function listRequestEntries(
  database: Database,
  request: Omit<PendingRequest, 'visitId'>,
): PendingChange[] {
  return database.select().from(pendingChanges).where(matchRequest(request)).all();
}

/** Without `recordIds`, returns the entries of every record of the search. */
export function listEntries(
  database: Database,
  filter: Pick<PendingChange, 'searchId' | 'operation'> & { recordIds?: string[] },
): PendingChange[] {
  return database
    .select()
    .from(pendingChanges)
    .where(
      and(
        eq(searchId, filter.searchId),
        eq(operation, filter.operation),
        filter.recordIds && inArray(recordId, filter.recordIds),
      ),
    )
    .all();
}

/** Whether the creation or the deletion of the search itself is queued. */
export function hasSearchEntry(
  database: Database,
  filter: Pick<PendingChange, 'searchId' | 'operation'>,
): boolean {
  const request = { ...filter, recordType: 'search', recordId: filter.searchId } as const;
  return listRequestEntries(database, request).length > 0;
}

/** Whether the visit, criterion or search of `request` has entries, photo creations aside. */
export function hasRelatedEntries(database: Database, request: PendingRequest): boolean {
  const recordFilter =
    request.visitId === null
      ? // Naming every operation lets SQLite use the index to find `recordId`.
        and(inArray(operation, ['create', 'update', 'delete']), eq(recordId, request.recordId))
      : and(eq(visitId, request.visitId), or(ne(recordType, 'photo'), ne(operation, 'create')));
  const entry = database
    .select({ sequence })
    .from(pendingChanges)
    .where(and(eq(searchId, request.searchId), recordFilter))
    .limit(1)
    .get();
  return entry !== undefined;
}

// An entry that was replaced since it was read has a new `sequence`, so it does not match.
function matchEntries(entries: readonly PendingChange[]): SQL {
  return inArray(
    sequence,
    entries.map((entry) => entry.sequence),
  );
}

export function deleteEntries(database: Database, entries: readonly PendingChange[]): void {
  database.delete(pendingChanges).where(matchEntries(entries)).run();
}

/** A null `code` queues the entries again. */
export function setRejectionCode(
  database: Database,
  entries: readonly PendingChange[],
  code: ErrorCode | null,
): void {
  database.update(pendingChanges).set({ rejectionCode: code }).where(matchEntries(entries)).run();
}
