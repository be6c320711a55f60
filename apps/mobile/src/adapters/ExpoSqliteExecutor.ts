import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteExecutor, SqliteValue } from '../services/SqliteExecutor';

export class ExpoSqliteExecutor implements SqliteExecutor {
  private database: SQLiteDatabase | undefined;

  constructor(private readonly databaseName: string) {}

  executeStatement(sql: string, parameters: SqliteValue[]): SqliteValue[][] {
    // Opened by the first statement, so that a failure reaches the recovery screen and its retry.
    this.database ??= openDatabaseSync(this.databaseName);
    const statement = this.database.prepareSync(sql);
    try {
      return statement
        .executeForRawResultSync<Record<string, SqliteValue>>(parameters)
        .getAllSync();
    } finally {
      statement.finalizeSync();
    }
  }
}
