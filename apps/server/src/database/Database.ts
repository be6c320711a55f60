import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient } from 'pg';

import type { Logger } from '../services/Logger';
import { DatabaseConnectionError } from './errors';

const CONNECTION_TIMEOUT_MS = 5_000;
/** Frees the locks of a process that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. A lost connection emits one on its
  // client, and a second one on the pool when the client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.error({ err: error }, 'database connection lost'));
  });
  pool.on('error', noop);
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Each drizzle instance builds its own cache of column names, so a client keeps its instance. */
const connectionByClient = new WeakMap<PoolClient, NodePgDatabase>();

function getConnection(client: PoolClient): NodePgDatabase {
  const connection = connectionByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
  connectionByClient.set(client, connection);
  return connection;
}

/** Runs `operation` on one connection of the pool. */
export async function runOnConnection<Result>(
  database: Database,
  operation: (connection: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(error);
  });
  try {
    return await operation(getConnection(client));
  } finally {
    client.release();
  }
}

/** Replaces `database.transaction`, which never releases its connection when BEGIN fails. */
export function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  return runOnConnection(database, (connection) => connection.transaction(operation, config));
}

/** Undoes the writes of `transaction` and releases its locks, so that its commit stores nothing. */
export async function discardWrites(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`rollback and chain`);
}

/** Locks `name` until the transaction ends. For a resource that may have no row to lock yet. */
export async function acquireAdvisoryLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Returns the row of a statement that always returns exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row, received ${rows.length}`);
  }
  return row;
}
