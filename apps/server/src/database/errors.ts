import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection, transaction rollback, insufficient resources, operator action. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    // The AggregateError of a host with several addresses has a code and an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`Cannot connect to the PostgreSQL server at DATABASE_URL: ${message || code}`, { cause });
  }
}

/** Returns true when the same request may succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // A failed query without a reply from PostgreSQL is a failure of the connection.
  if (!(error.cause instanceof DatabaseError)) return true;
  return TRANSIENT_SQLSTATE_PATTERN.test(error.cause.code ?? '');
}
