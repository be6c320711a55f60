import { sql } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { criteria, pendingChanges, photos, priorities, ratings, visits } from './schema';

/**
 * Queues the records of a search, with the priorities and ratings of `userId`. An existing entry is
 * kept. It is written in SQL because one search at the limits queues 25,000 entries.
 */
export function enqueueSearchRecords(database: Database, searchId: string, userId: string): void {
  database.run(sql`
    insert or ignore into ${pendingChanges} (searchId, operation, recordType, recordId, visitId)
    select searchId, 'create', 'criterion', id, null
      from ${criteria} where searchId = ${searchId}
    union all
    select searchId, 'create', 'visit', id, id
      from ${visits} where searchId = ${searchId}
    union all
    select searchId, 'create', 'photo', id, visitId
      from ${photos} where searchId = ${searchId} and localUri is not null
  `);
  database.run(sql`
    insert or ignore into ${pendingChanges}
      (searchId, operation, recordType, recordId, visitId, field, value, updatedAt)
    select searchId, 'update', 'priority', criterionId, null, key, json_quote(value), updatedAt
      from ${priorities}, json_each(json_object('weight', weight, 'minimumStars', minimumStars))
      where searchId = ${searchId} and userId = ${userId}
    union all
    select searchId, 'update', 'ratings', visitId, visitId, key, json_quote(value), updatedAt
      from ${ratings}, json_each(stars)
      where searchId = ${searchId} and userId = ${userId}
    union all
    select searchId, 'update', 'checklist', visits.id, visits.id, key, json_quote(value), updatedAt
      from ${visits}, json_each(checklist)
      where searchId = ${searchId}
  `);
}
