import type { Database } from 'sql.js';

import type { SqliteExecutor, SqliteValue } from '../../src/services/SqliteExecutor';

/** Real SQLite compiled to WebAssembly, for the browser preview and the tests. */
export class SqlJsExecutor implements SqliteExecutor {
  constructor(private readonly database: Database) {}

  executeStatement(sql: string, parameters: SqliteValue[]): SqliteValue[][] {
    const statement = this.database.prepare(sql, parameters);
    try {
      const rows: SqliteValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqliteValue[]);
      return rows;
    } finally {
      statement.free();
    }
  }

  closeDatabase(): void {
    this.database.close();
  }
}
