import { eq } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { pullCursors } from './schema';
import { upsertRows } from './upsertRows';

export function getSince(database: Database, searchId: string): number {
  const cursor = database
    .select()
    .from(pullCursors)
    .where(eq(pullCursors.searchId, searchId))
    .get();
  return cursor?.since ?? 0;
}

export function setSince(database: Database, searchId: string, since: number): void {
  upsertRows(database, pullCursors, [{ searchId, since }]);
}

export function resetSince(database: Database, searchId: string): void {
  database.delete(pullCursors).where(eq(pullCursors.searchId, searchId)).run();
}
