import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { type Database, runOnConnection } from './Database';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;

/** Applies the missing migrations. Processes that start together run one after the other. */
export function migrateDatabase(database: Database): Promise<void> {
  return runOnConnection(database, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK_ID})`);
    try {
      await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK_ID})`);
    }
  });
}
