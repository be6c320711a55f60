import { expect, onTestFinished } from 'vitest';

import type { TestDatabase } from './createTestDatabase';

/** Runs `statement` in an open transaction, so that requests pause at the locks that it takes. */
export async function holdLock(database: TestDatabase, statement: string, parameters?: unknown[]) {
  const client = await database.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, parameters);

  function listBlockedConnections() {
    return database.query(
      `select pid from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
  }

  return {
    client,
    listBlockedConnections,
    waitUntilBlocked: (connectionCount: number) =>
      expect.poll(listBlockedConnections).toHaveLength(connectionCount),
    commit: () => client.query('commit'),
  };
}

export function holdSearchLock(database: TestDatabase, searchId: string) {
  return holdLock(database, 'select from searches where id = $1 for update', [searchId]);
}
