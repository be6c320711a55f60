import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import {
  createDatabaseIfMissing,
  getDatabaseUrl,
  runMaintenanceQuery,
} from '../../dev/databaseAdministration';

/** Creates an empty database with a unique name on the server of `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `property_visit_notes_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(name);

  async function connect() {
    const client = new Client(url);
    await client.connect();
    return client;
  }

  /** Runs SQL on a connection of its own, and returns the rows. */
  async function query(statement: string, parameters?: unknown[]) {
    const client = await connect();
    try {
      return (await client.query(statement, parameters)).rows;
    } finally {
      await client.end();
    }
  }

  async function dropDatabase() {
    await runMaintenanceQuery(`drop database ${name} with (force)`);
  }

  return { name, url, connect, query, dropDatabase };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
