import type { UserProfile } from '@property-visit-notes/domain';
import { sql } from 'drizzle-orm';

import type { Database } from './openDatabase';
import {
  criteria,
  members,
  notices,
  pendingChanges,
  photos,
  priorities,
  ratings,
  searches,
  visits,
} from './schema';

// Written in SQL because one search at the limits queues 25,000 entries.
function enqueueAllRecords(database: Database): void {
  database.run(sql`
    insert into ${pendingChanges} (searchId, operation, recordType, recordId, visitId)
    select id, 'create', 'search', id, null from ${searches}
    union all select searchId, 'create', 'criterion', id, null from ${criteria}
    union all select searchId, 'create', 'visit', id, id from ${visits}
    union all select searchId, 'create', 'photo', id, visitId from ${photos}
  `);
  database.run(sql`
    insert into ${pendingChanges}
      (searchId, operation, recordType, recordId, visitId, field, value, updatedAt)
    select searchId, 'update', 'priority', criterionId, null, key, json_quote(value), updatedAt
      from ${priorities}, json_each(json_object('weight', weight, 'minimumStars', minimumStars))
    union all
    select searchId, 'update', 'ratings', visitId, visitId, key, json_quote(value), updatedAt
      from ${ratings}, json_each(stars)
    union all
    select searchId, 'update', 'checklist', visits.id, visits.id, key, json_quote(value), updatedAt
      from ${visits}, json_each(checklist)
  `);
}

/**
 * Gives every record to `account` and queues it. In local mode they all belong to the local user.
 * The caller opens the transaction.
 */
export function moveLocalSearchesToAccount(database: Database, account: UserProfile): void {
  const { id: userId, displayName } = account;
  database.update(searches).set({ ownerId: userId }).run();
  database.update(members).set({ userId, displayName }).run();
  for (const table of [priorities, ratings]) database.update(table).set({ userId }).run();
  for (const table of [criteria, visits, photos]) {
    database.update(table).set({ createdBy: userId }).run();
  }
  enqueueAllRecords(database);
}

/** Deleting a search cascades to its records. The caller opens the transaction. */
export function deleteAccountData(database: Database): void {
  for (const table of [searches, pendingChanges, notices]) database.delete(table).run();
}
