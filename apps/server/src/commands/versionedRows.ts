import {
  type ChangeAuthor,
  createFieldVersions,
  type FieldChanges,
  type FieldVersions,
  mergeChanges,
} from '@property-visit-notes/protocol';
import { omit } from 'es-toolkit';

import type { SearchAccess } from './searchAccess';

interface MergeColumns {
  fieldVersions: FieldVersions;
  updatedAt: number;
  syncTimestamp: number;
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
