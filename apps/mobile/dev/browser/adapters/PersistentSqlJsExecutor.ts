import { debounce } from 'es-toolkit';
import { createStore, get, set } from 'idb-keyval';
import type { Database, SqlJsStatic } from 'sql.js';

import type { SqliteExecutor, SqliteValue } from '../../../src/services/SqliteExecutor';
import { SqlJsExecutor } from '../../fakes/SqlJsExecutor';

const DATABASE_KEY = 'notebook.db';
const databaseStore = createStore('property-visit-notes-database', 'files');

/** Runs SQLite in memory, and copies the database file to IndexedDB after each write. */
export class PersistentSqlJsExecutor implements SqliteExecutor {
  private readonly executor: SqlJsExecutor;
  // Transactions are synchronous, so none is open when a timer fires.
  private readonly scheduleSave = debounce(() => void this.saveDatabase(), 0);

  private constructor(private readonly database: Database) {
    this.executor = new SqlJsExecutor(database);
  }

  static async open(sqlJs: SqlJsStatic): Promise<PersistentSqlJsExecutor> {
    const contents = await get<Uint8Array>(DATABASE_KEY, databaseStore);
    return new PersistentSqlJsExecutor(new sqlJs.Database(contents));
  }

  executeStatement(sql: string, parameters: SqliteValue[]): SqliteValue[][] {
    if (!/^\s*select/i.test(sql)) this.scheduleSave();
    return this.executor.executeStatement(sql, parameters);
  }

  private async saveDatabase(): Promise<void> {
    const contents = this.database.export();
    // export() reopens the connection, which resets this pragma.
    this.database.run('PRAGMA foreign_keys = ON');
    await set(DATABASE_KEY, contents, databaseStore);
  }
}
