import type { SqliteExecutor, SqliteValue } from '../../src/services/SqliteExecutor';

/** Fails every write as a full disk does, while `isDiskFull` is true. */
export class FailingSqliteExecutor implements SqliteExecutor {
  constructor(
    private readonly executor: SqliteExecutor,
    public isDiskFull = false,
  ) {}

  executeStatement(sql: string, parameters: SqliteValue[]): SqliteValue[][] {
    if (this.isDiskFull && /^\s*(insert|update|delete)\b/i.test(sql)) {
      throw new Error('database or disk is full');
    }
    return this.executor.executeStatement(sql, parameters);
  }
}
