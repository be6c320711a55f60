// After the server is restored from a backup, the phones hold the only copy of the later writes.
import { visitFieldsSchema } from '@property-visit-notes/domain';
import { pick } from 'es-toolkit';

import { enqueueEdit } from '../database/enqueueEdit';
import { enqueueSearchRecords } from '../database/enqueueSearchRecords';
import type { Database } from '../database/openDatabase';
import { resetSince } from '../database/pullCursors';
import { selectSearchRows } from '../database/recordQueries';
import { members, visits } from '../database/schema';
import { commitRemoteRecords } from './commitRemoteChanges';
import type { SyncContext } from './SyncContext';

/** The server ignores a repeated creation, so the edits of a visit that it has need entries. */
function enqueueVisitFields(database: Database, searchId: string): void {
  for (const visit of selectSearchRows(database, visits, searchId)) {
    if (visit.updatedAt === 0) continue;
    enqueueEdit(database, searchId, {
      operation: 'update',
      recordType: 'visit',
      recordId: visit.id,
      visitId: visit.id,
      fields: pick(visit, visitFieldsSchema.keyof().options),
      updatedAt: visit.updatedAt,
    });
  }
}

/** Queues this phone's copy of a search that the server has in an older state. */
export function requeueSearch(context: SyncContext, searchId: string): void {
  const { database, userId } = context;
  database.transaction(() => {
    enqueueSearchRecords(database, searchId, userId);
    enqueueVisitFields(database, searchId);
    resetSince(database, searchId);
  });
  context.onSearchQueued();
}

/** Queues the content of a search that its owner has created again, without its other members. */
export function requeueRecreatedSearch(context: SyncContext, searchId: string): void {
  commitRemoteRecords(context, searchId, {
    members: selectSearchRows(context.database, members, searchId).map((member) => ({
      ...member,
      isActive: member.userId === context.userId,
    })),
  });
  requeueSearch(context, searchId);
}
