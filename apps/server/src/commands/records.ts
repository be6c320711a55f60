// What criteria, visits and photos have in common: an id chosen by the phone, and a tombstone.
import type { Tombstone } from '@property-visit-notes/protocol';
import { and, eq, type SQL } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import { discardWrites } from '../database/Database';
import { criteria, photos, tombstones, visits } from '../database/schema';
import type { UserContext } from './CommandContext';
import { assertCanManageRecord, type SearchAccess, writeSearch } from './searchAccess';

export const TABLE_BY_RECORD_TYPE = { criterion: criteria, visit: visits, photo: photos };

type RecordType = keyof typeof TABLE_BY_RECORD_TYPE;
type RecordTable = (typeof TABLE_BY_RECORD_TYPE)[RecordType];
export type RecordRow<Type extends RecordType> =
  (typeof TABLE_BY_RECORD_TYPE)[Type]['$inferSelect'];

export function matchRecord(table: RecordTable, searchId: string, id: string): SQL | undefined {
  return and(eq(table.searchId, searchId), eq(table.id, id));
}

async function selectRecord<Type extends RecordType>(
  { transaction, searchId }: SearchAccess,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type> | undefined> {
  const table: RecordTable = TABLE_BY_RECORD_TYPE[recordType];
  const [row] = await transaction
    .select()
    .from(table)
    .where(matchRecord(table, searchId, id));
  return row;
}

async function assertNotDeleted(
  { transaction, searchId }: SearchAccess,
  recordType: RecordType,
  id: string,
): Promise<void> {
  const tombstoneCount = await transaction.$count(
    tombstones,
    and(
      eq(tombstones.searchId, searchId),
      eq(tombstones.recordType, recordType),
      eq(tombstones.recordId, id),
    ),
  );
  if (tombstoneCount > 0) throw new ApiError('record_deleted', `${recordType} ${id} is deleted`);
}

/** Throws `record_deleted` for a deleted id, and `not_found` for one that was never used. */
export async function rejectMissingRecord(
  access: SearchAccess,
  recordType: RecordType,
  id: string,
): Promise<never> {
  await assertNotDeleted(access, recordType, id);
  throw new ApiError('not_found', `the search has no ${recordType} ${id}`);
}

export async function requireRecord<Type extends RecordType>(
  access: SearchAccess,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type>> {
  const record = await selectRecord(access, recordType, id);
  return record ?? rejectMissingRecord(access, recordType, id);
}

/** For an id that exists, returns the stored row and leaves the search's `syncTimestamp` as it was. */
export function createRecord<Type extends RecordType>(
  context: UserContext,
  { searchId, recordType, id }: { searchId: string; recordType: Type; id: string },
  insertRecord: (access: SearchAccess) => Promise<RecordRow<Type>>,
): Promise<RecordRow<Type>> {
  return writeSearch(context, searchId, async (access) => {
    const storedRecord = await selectRecord(access, recordType, id);
    if (storedRecord) {
      await discardWrites(access.transaction);
      return storedRecord;
    }
    await assertNotDeleted(access, recordType, id);
    return insertRecord(access);
  });
}

export async function insertTombstone(
  { transaction, searchId, syncTimestamp }: Omit<SearchAccess, 'search' | 'userId'>,
  tombstone: Tombstone,
): Promise<void> {
  await transaction
    .insert(tombstones)
    .values({ ...tombstone, searchId, syncTimestamp })
    .onConflictDoNothing();
}

/**
 * Returns the deleted row, if there was one. An unknown id gets a tombstone too, since its creation
 * may still be in transit.
 */
export async function deleteRecord<Type extends RecordType>(
  access: SearchAccess,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type> | undefined> {
  const record = await selectRecord(access, recordType, id);
  if (record) {
    assertCanManageRecord(access, record);
    const table: RecordTable = TABLE_BY_RECORD_TYPE[recordType];
    await access.transaction.delete(table).where(matchRecord(table, access.searchId, id));
  }
  await insertTombstone(access, { recordType, recordId: id });
  return record;
}
