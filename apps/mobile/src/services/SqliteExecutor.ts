export type SqliteValue = string | number | null;

export interface SqliteExecutor {
  /** Prepares one statement, returns all its rows as arrays of column values, and finalizes it. */
  executeStatement(sql: string, parameters: SqliteValue[]): SqliteValue[][];
}
