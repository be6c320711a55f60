import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './openDatabase';
import {
  criteria,
  drafts,
  members,
  pendingChanges,
  photos,
  priorities,
  ratings,
  searches,
  visits,
} from './schema';
import type { Deletion } from './SearchChanges';

/** Deletes a record with its children, its rating keys and its queue entries. */
export function deleteRecord(
  database: Database,
  searchId: string,
  { recordType, recordId }: Deletion,
): void {
  const deleteRows = (table: SQLiteTable & { searchId: SQLiteColumn }, ...filters: SQL[]): void => {
    database
      .delete(table)
      .where(and(eq(table.searchId, searchId), ...filters))
      .run();
  };

  switch (recordType) {
    case 'search':
      database.delete(searches).where(eq(searches.id, searchId)).run();
      deleteRows(pendingChanges);
      break;
    case 'member':
      deleteRows(members, eq(members.userId, recordId));
      deleteRows(priorities, eq(priorities.userId, recordId));
      deleteRows(ratings, eq(ratings.userId, recordId));
      break;
    case 'criterion':
      deleteRows(criteria, eq(criteria.id, recordId));
      deleteRows(priorities, eq(priorities.criterionId, recordId));
      database
        .update(ratings)
        .set({ stars: sql`json_remove(${ratings.stars}, ${`$."${recordId}"`})` })
        .where(eq(ratings.searchId, searchId))
        .run();
      deleteRows(
        pendingChanges,
        inArray(pendingChanges.recordType, ['criterion', 'priority']),
        eq(pendingChanges.recordId, recordId),
      );
      deleteRows(
        pendingChanges,
        eq(pendingChanges.recordType, 'ratings'),
        eq(pendingChanges.field, recordId),
      );
      break;
    case 'visit':
      deleteRows(visits, eq(visits.id, recordId));
      for (const table of [ratings, photos, pendingChanges]) {
        deleteRows(table, eq(table.visitId, recordId));
      }
      // The draft recovered from this visit has its id, and must outlive a repeated tombstone.
      deleteRows(drafts, eq(drafts.visitId, recordId), eq(drafts.isNewVisit, false));
      break;
    case 'photo':
      deleteRows(photos, eq(photos.id, recordId));
      deleteRows(
        pendingChanges,
        eq(pendingChanges.recordType, 'photo'),
        eq(pendingChanges.recordId, recordId),
      );
      break;
    case 'draft':
      deleteRows(drafts, eq(drafts.visitId, recordId));
      break;
  }
}
