import { deleteRecord } from './deleteRecord';
import type { Database } from './openDatabase';
import * as tables from './schema';
import type { SearchChanges } from './SearchChanges';
import { upsertRows } from './upsertRows';

/** Writes `changes` to SQLite. The caller opens the transaction. */
export function storeSearchChanges(database: Database, changes: SearchChanges): void {
  const { searchId, search, preferences } = changes;
  const addSearchId = <Row>(rows: readonly Row[] = []): (Row & { searchId: string })[] =>
    rows.map((row) => ({ ...row, searchId }));

  if (search) upsertRows(database, tables.searches, [search]);
  if (preferences) upsertRows(database, tables.searchPreferences, [{ searchId, preferences }]);
  upsertRows(database, tables.members, addSearchId(changes.members));
  upsertRows(database, tables.criteria, addSearchId(changes.criteria));
  upsertRows(database, tables.priorities, addSearchId(changes.priorities));
  upsertRows(database, tables.visits, addSearchId(changes.visits));
  upsertRows(database, tables.ratings, addSearchId(changes.ratings));
  upsertRows(database, tables.photos, addSearchId(changes.photos));
  upsertRows(database, tables.drafts, addSearchId(changes.drafts));
  for (const deletion of changes.deletions ?? []) deleteRecord(database, searchId, deletion);
}
