import type { ChangeAuthor, SearchList } from '@property-visit-notes/protocol';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from './Database';
import { memberships, searches, sessions, tokenPairs } from './schema';

/** The two queries of a poll, which is most of the traffic. They are built and planned once. */
export interface PreparedQueries {
  selectSession(parameters: { sessionTokenHash: string; now: string }): Promise<ChangeAuthor[]>;
  selectMemberSearches(parameters: { userId: string }): Promise<SearchList['searches']>;
}

export function prepareQueries(database: Database): PreparedQueries {
  const sessionQuery = database
    .select({ sessionId: sessions.id, userId: sessions.userId })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .where(
      and(
        eq(tokenPairs.sessionTokenHash, sql.placeholder('sessionTokenHash')),
        gt(tokenPairs.sessionTokenExpiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_session');

  const { id, ownerId, title, goal, syncTimestamp } = searches;
  const searchesQuery = database
    .select({ id, ownerId, title, goal, syncTimestamp })
    .from(memberships)
    .innerJoin(searches, eq(id, memberships.searchId))
    .where(and(eq(memberships.userId, sql.placeholder('userId')), memberships.isActive))
    .orderBy(searches.createdAt, id)
    .prepare('select_member_searches');

  return {
    selectSession: (parameters) => sessionQuery.execute(parameters),
    selectMemberSearches: (parameters) => searchesQuery.execute(parameters),
  };
}
