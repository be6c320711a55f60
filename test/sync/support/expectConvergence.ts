import { remoteChangesSchema } from '@property-visit-notes/protocol';
import { mapValues, sortBy } from 'es-toolkit';
import { expect } from 'vitest';

import { loadSearches } from '../../../apps/mobile/src/database/loadSearches';
import { openDatabase } from '../../../apps/mobile/src/database/openDatabase';
import { listPendingRequests } from '../../../apps/mobile/src/database/pendingChangeQueries';
import type { SyncPhone } from './SyncPhone';

const recordsSchema = remoteChangesSchema.omit({ syncTimestamp: true, tombstones: true });

/** Drops the fields that only the phone has, and sorts each list. */
function normalizeRecords(records) {
  // Deleting a criterion before its rating is sent leaves the phone with a ratings record that is
  // empty, or that has a later `updatedAt`. Neither changes a rating.
  const ratings = records.ratings
    .filter(({ stars }) => Object.keys(stars).length > 0)
    .map((record) => ({ ...record, updatedAt: 0 }));
  const getKey = ({ id, visitId, criterionId, userId }) =>
    [id, visitId, criterionId, userId].join();
  return mapValues(recordsSchema.parse({ ...records, ratings }), (value) =>
    Array.isArray(value) ? sortBy(value, [getKey]) : value,
  );
}

function readMemoryRecords({ search }: SyncPhone) {
  const userIds = search.members.active.map(({ userId }) => userId);
  return {
    search: search.record,
    members: [...search.members.byUserId.values()],
    criteria: search.criteria.all,
    priorities: userIds.flatMap((userId) => search.priorities.listPriorities(userId)),
    visits: search.visits.all,
    ratings: userIds.flatMap((userId) =>
      Object.entries(search.ratings.getRatingsByVisitId(userId)).map(([visitId, stars]) => ({
        visitId,
        userId,
        stars,
      })),
    ),
    photos: search.photos.all,
  };
}

/** Expects each phone to have an empty queue, and the server's rows both in SQLite and in memory. */
export async function expectConvergence(...phones: SyncPhone[]) {
  for (const phone of phones) {
    const { syncClient, sqliteExecutor } = phone.services;
    const serverRecords = (await syncClient.getChanges(phone.search.id, 0)).value;
    const database = await openDatabase(sqliteExecutor);
    const storedRecords = loadSearches(database).find(
      ({ searchId }) => searchId === phone.search.id,
    );

    expect(listPendingRequests(database)).toEqual([]);
    expect(phone.stores.sync.status).toBe('synced');
    expect(normalizeRecords(storedRecords)).toEqual(normalizeRecords(serverRecords));
    expect(normalizeRecords(readMemoryRecords(phone))).toEqual(normalizeRecords(serverRecords));
  }
}
