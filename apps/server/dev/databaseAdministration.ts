import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { DatabaseConnectionError } from '../src/database/errors';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAINTENANCE_DATABASE_NAME = 'postgres';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/property_visit_notes';

/** Returns the URL of another database on the server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on the server of `DATABASE_URL`, outside the application's database. */
export async function runMaintenanceQuery(
  statement: string,
  parameters: unknown[] = [],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(error);
  });
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const rows = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rows.length > 0) return;
  await runMaintenanceQuery(
    `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}
