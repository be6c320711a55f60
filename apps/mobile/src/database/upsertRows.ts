import { getTableColumns, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, mapValues } from 'es-toolkit';

import type { Database } from './openDatabase';

// Keeps the widest table far below SQLite's limit of 32,766 variables per statement.
const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`, overwriting those whose primary key exists. REPLACE would cascade to children. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;

  const { columns, primaryKeys } = getTableConfig(table);
  const target = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  const set = mapValues(
    getTableColumns<SQLiteTable>(table),
    (column) => sql`excluded.${sql.identifier(column.name)}`,
  );
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    database.insert<SQLiteTable>(table).values(rowChunk).onConflictDoUpdate({ target, set }).run();
  }
}
