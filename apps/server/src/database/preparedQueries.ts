import type { ChangeAuthor, SearchList } from '@property-visit-notes/protocol';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from './Database';
import { memberships, searches, sessions, tokenPairs } from './schema';

export type SessionParameters = { sessionTokenHash: string; now: string };

/** The queries of every request and of the poll, which is most of the traffic, planned once. */
export interface PreparedQueries {
  selectSession(parameters: SessionParameters): Promise<ChangeAuthor[]>;
  /** Returns no row for an invalid session, and one null `search` for a user who has none. */
  selectSessionSearches(
    parameters: SessionParameters,
  ): Promise<{ search: SearchList['searches'][number] | null }[]>;
}

export function prepareQueries(database: Database): PreparedQueries {
  const isValidToken = and(
    eq(tokenPairs.sessionTokenHash, sql.placeholder('sessionTokenHash')),
    gt(tokenPairs.sessionTokenExpiresAt, sql.placeholder('now')),
  );

  const sessionQuery = database
    .select({ sessionId: sessions.id, userId: sessions.userId })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .where(isValidToken)
    .prepare('select_session');

  const { id, ownerId, title, goal, syncTimestamp } = searches;
  const searchesQuery = database
    .select({ search: { id, ownerId, title, goal, syncTimestamp } })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .leftJoin(memberships, and(eq(memberships.userId, sessions.userId), memberships.isActive))
    .leftJoin(searches, eq(id, memberships.searchId))
    .where(isValidToken)
    .orderBy(searches.createdAt, id)
    .prepare('select_session_searches');

  return {
    selectSession: (parameters) => sessionQuery.execute(parameters),
    selectSessionSearches: (parameters) => searchesQuery.execute(parameters),
  };
}
