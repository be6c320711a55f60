import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** The SQLSTATE classes caused by the state of the database rather than by the statement. */
const TRANSIENT_SQLSTATE_CLASSES = [
  '08', // connection exception
  '28', // login refused
  '3D', // database missing
  '40', // transaction rolled back
  '53', // insufficient resources
  '55', // not accepting connections, or lock not available
  '57', // operator intervention
];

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
  const { code } = error.cause;
  return TRANSIENT_SQLSTATE_CLASSES.some((errorClass) => code?.startsWith(errorClass));
}
