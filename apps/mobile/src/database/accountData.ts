import type { UserProfile } from '@property-visit-notes/domain';

import { enqueueSearchCreation } from './enqueueEdit';
import { enqueueSearchRecords } from './enqueueSearchRecords';
import type { Database } from './openDatabase';
import { listSearchIds } from './recordQueries';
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
  for (const searchId of listSearchIds(database)) {
    enqueueSearchCreation(database, searchId);
    enqueueSearchRecords(database, searchId, userId);
  }
}

/** Deleting a search cascades to its records. The caller opens the transaction. */
export function deleteAccountData(database: Database): void {
  for (const table of [searches, pendingChanges, notices]) database.delete(table).run();
}
