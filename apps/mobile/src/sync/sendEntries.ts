import {
  criterionFieldsSchema,
  photoFieldsSchema,
  searchFieldsSchema,
  visitFieldsSchema,
} from '@property-visit-notes/domain';
import type { FieldChanges } from '@property-visit-notes/protocol';
import { pick } from 'es-toolkit';

import { findRecord, findSearch } from '../database/recordQueries';
import { criteria, type PendingChange, photos, visits } from '../database/schema';
import type { ApiResult } from '../services/ApiResult';
import type { SyncClient } from '../services/SyncClient';
import type { RemoteRecords } from './mergeRemoteRecords';
import type { SyncContext } from './SyncContext';

type PendingResult = Promise<ApiResult<RemoteRecords>>;

async function mapResponse<Value>(
  call: Promise<ApiResult<Value>>,
  toRecords: (value: Value) => RemoteRecords,
): PendingResult {
  const result = await call;
  return result.ok ? { ok: true, value: toRecords(result.value) } : result;
}

function throwInvalidEntry({ operation, recordType, recordId }: PendingChange): never {
  throw new Error(`cannot send the queued ${operation} of ${recordType} ${recordId}`);
}

/** A creation carries the record's current fields. */
function sendCreation({ database, services }: SyncContext, entry: PendingChange): PendingResult {
  const client = services.syncClient;
  const { searchId, recordId: id, sequence } = entry;
  switch (entry.recordType) {
    case 'search': {
      const row = findSearch(database, id) ?? throwInvalidEntry(entry);
      const body = { ...pick(row, searchFieldsSchema.keyof().options), id, sequence };
      return mapResponse(client.createSearch(body), (search) => ({ search }));
    }
    case 'criterion': {
      const row = findRecord(database, criteria, { searchId, id }) ?? throwInvalidEntry(entry);
      const body = { ...pick(row, criterionFieldsSchema.keyof().options), id, sequence };
      return mapResponse(client.createCriterion(searchId, body), (record) => ({
        criteria: [record],
      }));
    }
    case 'visit': {
      const row = findRecord(database, visits, { searchId, id }) ?? throwInvalidEntry(entry);
      const body = { ...pick(row, visitFieldsSchema.keyof().options), id, sequence };
      return mapResponse(client.createVisit(searchId, body), (record) => ({ visits: [record] }));
    }
    case 'photo': {
      const row = findRecord(database, photos, { searchId, id }) ?? throwInvalidEntry(entry);
      const body = {
        ...pick(row, [...photoFieldsSchema.keyof().options, 'visitId']),
        id,
        sequence,
      };
      return mapResponse(client.createPhoto(searchId, body), (record) => ({ photos: [record] }));
    }
    default:
      return throwInvalidEntry(entry);
  }
}

function sendUpdate(
  client: SyncClient,
  entry: PendingChange,
  changes: FieldChanges,
): PendingResult {
  const parameters = [entry.searchId, entry.recordId, changes] as const;
  switch (entry.recordType) {
    case 'search':
      return mapResponse(client.updateSearch(entry.searchId, changes), (search) => ({ search }));
    case 'criterion':
      return mapResponse(client.updateCriterion(...parameters), (record) => ({
        criteria: [record],
      }));
    case 'priority':
      return mapResponse(client.updatePriority(...parameters), (record) => ({
        priorities: [record],
      }));
    case 'visit':
      return mapResponse(client.updateVisit(...parameters), (record) => ({ visits: [record] }));
    case 'checklist':
      return mapResponse(client.updateChecklist(...parameters), (record) => ({ visits: [record] }));
    case 'ratings':
      return mapResponse(client.updateRatings(...parameters), (record) => ({ ratings: [record] }));
    default:
      return throwInvalidEntry(entry);
  }
}

function sendDeletion(client: SyncClient, entry: PendingChange): Promise<ApiResult> {
  const { searchId, recordId, visitId } = entry;
  switch (entry.recordType) {
    case 'search':
      return client.deleteSearch(searchId);
    case 'criterion':
      return client.deleteCriterion(searchId, recordId);
    case 'visit':
      return client.deleteVisit(searchId, recordId);
    case 'photo':
      return client.deletePhoto(searchId, recordId);
    case 'textConflict':
      return client.dismissTextConflict(searchId, visitId ?? throwInvalidEntry(entry), recordId);
    default:
      return throwInvalidEntry(entry);
  }
}

function buildFieldChanges(entries: readonly PendingChange[]): FieldChanges {
  return Object.fromEntries(
    entries.map(({ field, value, updatedAt, sequence, baseValue }) => [
      field,
      { value, updatedAt, sequence, baseValue: baseValue ?? undefined },
    ]),
  );
}

/** Sends the entries of one `PendingRequest`, and resolves with the record that the server merged. */
export function sendEntries(
  context: SyncContext,
  entries: readonly PendingChange[],
): PendingResult {
  const { syncClient } = context.services;
  const [entry] = entries;
  if (!entry) throw new RangeError('entries must not be empty');
  switch (entry.operation) {
    case 'create':
      return sendCreation(context, entry);
    case 'update':
      return sendUpdate(syncClient, entry, buildFieldChanges(entries));
    case 'delete':
      return mapResponse(sendDeletion(syncClient, entry), () => ({}));
  }
}
