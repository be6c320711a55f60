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

/** Returns every row of `table` that belongs to the search. */
export function selectSearchRows<Table extends SQLiteTable & { searchId: SQLiteColumn }>(
  database: Database,
  table: Table,
  searchId: string,
): Table['$inferSelect'][] {
  return database.select().from(table).where(eq(table.searchId, searchId)).all();
}

export function selectVisitRows<
  Table extends SQLiteTable & Record<'searchId' | 'visitId', SQLiteColumn>,
>(
  database: Database,
  table: Table,
  { searchId, visitId }: { searchId: string; visitId: string },
): Table['$inferSelect'][] {
  return database
    .select()
    .from(table)
    .where(and(eq(table.searchId, searchId), eq(table.visitId, visitId)))
    .all();
}
