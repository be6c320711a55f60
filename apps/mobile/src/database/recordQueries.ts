import type { Search } from '@property-visit-notes/domain';
import { and, eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './openDatabase';
import { searches } from './schema';

export function listSearchIds(database: Database): string[] {
  const rows = database.select({ id: searches.id }).from(searches).all();
  return rows.map(({ id }) => id);
}

export function findSearch(database: Database, searchId: string): Search | undefined {
  return database.select().from(searches).where(eq(searches.id, searchId)).get();
}

export function findRecord<Table extends SQLiteTable & Record<'searchId' | 'id', SQLiteColumn>>(
  database: Database,
  table: Table,
  { searchId, id }: { searchId: string; id: string },
): Table['$inferSelect'] | undefined {
  return database
    .select()
    .from(table)
    .where(and(eq(table.searchId, searchId), eq(table.id, id)))
    .get();
}

/** Without `visitId`, returns the rows of every visit of the search. */
export function selectVisitRows<
  Table extends SQLiteTable & Record<'searchId' | 'visitId', SQLiteColumn>,
>(
  database: Database,
  table: Table,
  { searchId, visitId }: { searchId: string; visitId?: string },
): Table['$inferSelect'][] {
  const visitFilter = visitId === undefined ? undefined : eq(table.visitId, visitId);
  return database
    .select()
    .from(table)
    .where(and(eq(table.searchId, searchId), visitFilter))
    .all();
}
