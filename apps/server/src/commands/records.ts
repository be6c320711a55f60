// What criteria, visits and photos have in common: an id chosen by the phone, and a tombstone.
import {
  type ChangeAuthor,
  createFieldVersions,
  type FieldChanges,
  type FieldVersions,
  mergeChanges,
  type Tombstone,
} from '@property-visit-notes/protocol';
import { and, eq, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { ApiError } from '../ApiError';
import { criteria, photos, tombstones, visits } from '../database/schema';
import { assertCanManageRecord, type SearchAccess } from './searchAccess';

export const TABLE_BY_RECORD_TYPE = { criterion: criteria, visit: visits, photo: photos };

type RecordType = keyof typeof TABLE_BY_RECORD_TYPE;
type RecordTable = (typeof TABLE_BY_RECORD_TYPE)[RecordType];
export type RecordRow<Type extends RecordType> =
  (typeof TABLE_BY_RECORD_TYPE)[Type]['$inferSelect'];

interface MergeColumns {
  fieldVersions: FieldVersions;
  updatedAt: number;
  syncTimestamp: number;
}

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

/** Returns undefined for an id that was never used. Throws `record_deleted` for a deleted one. */
export async function findRecord<Type extends RecordType>(
  access: SearchAccess,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type> | undefined> {
  const record = await selectRecord(access, recordType, id);
  if (record) return record;

  const tombstoneCount = await access.transaction.$count(
    tombstones,
    and(
      eq(tombstones.searchId, access.searchId),
      eq(tombstones.recordType, recordType),
      eq(tombstones.recordId, id),
    ),
  );
  if (tombstoneCount > 0) throw new ApiError('record_deleted', `${recordType} ${id} is deleted`);
  return undefined;
}

export async function requireRecord<Type extends RecordType>(
  access: SearchAccess,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type>> {
  const record = await findRecord(access, recordType, id);
  if (!record) throw new ApiError('not_found', `the search has no ${recordType} ${id}`);
  return record;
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

/** Returns the row to insert for the body of a POST. */
export function buildCreatedRow<Creation extends { id: string; sequence?: number }>(
  { searchId, syncTimestamp }: SearchAccess,
  author: ChangeAuthor,
  creation: Creation,
): Creation & MergeColumns & { searchId: string; createdBy: string } {
  const fields = omit(creation, ['id', 'sequence']);
  return {
    ...creation,
    searchId,
    createdBy: author.userId,
    fieldVersions: createFieldVersions(fields, author, creation.sequence),
    updatedAt: 0,
    syncTimestamp,
  };
}

/** Returns `row` with the changes of a PATCH merged into its columns. */
export function buildMergedRow<Row extends { fieldVersions: FieldVersions }>(
  { syncTimestamp }: SearchAccess,
  author: ChangeAuthor,
  row: Row,
  changes: FieldChanges,
): Row & MergeColumns {
  const { fields, fieldVersions, updatedAt } = mergeChanges(
    { fields: row, fieldVersions: row.fieldVersions },
    changes,
    { ...author, syncTimestamp },
  );
  return { ...fields, fieldVersions, updatedAt, syncTimestamp };
}
