import { and, inArray } from 'drizzle-orm';

import type { PendingRecordType } from './localRecords';
import type { Database } from './openDatabase';
import { matchRequest, type PendingRequest } from './pendingChangeQueries';
import { pendingChanges } from './schema';

interface EditedRecord {
  recordType: PendingRecordType;
  recordId: string;
  visitId?: string;
}

interface FieldsUpdate extends EditedRecord {
  operation: 'update';
  fields: Readonly<Record<string, unknown>>;
  /** For `pros`, `cons` and `notes`: the text when the editor was opened. */
  baseValues?: Readonly<Record<string, string | undefined>>;
  updatedAt: number;
}

interface CreationOrDeletion extends EditedRecord {
  operation: 'create' | 'delete';
  /** For a text conflict's dismissal: the text field whose edit must be accepted first. */
  field?: string;
}

/** What the server must be told about a local write. */
export type LocalEdit = CreationOrDeletion | FieldsUpdate;

/** Replaces each field's entry. The new one gets the next `sequence` and the first `baseValue`. */
function enqueueFieldsUpdate(database: Database, searchId: string, update: FieldsUpdate): void {
  const { fields, baseValues, ...entry } = update;
  const requestFilter = matchRequest({ ...entry, searchId });
  // A request is rejected whole, so correcting one field must send the others again with it.
  database.update(pendingChanges).set({ rejectionCode: null }).where(requestFilter).run();

  const replacedEntries = database
    .delete(pendingChanges)
    .where(and(requestFilter, inArray(pendingChanges.field, Object.keys(fields))))
    .returning({ field: pendingChanges.field, baseValue: pendingChanges.baseValue })
    .all();

  const entries = Object.entries(fields).map(([field, value]) => {
    const replacedEntry = replacedEntries.find((replaced) => replaced.field === field);
    const baseValue = replacedEntry?.baseValue ?? baseValues?.[field];
    return { ...entry, searchId, field, value, baseValue };
  });
  database.insert(pendingChanges).values(entries).run();
}

/** Adds `edit` to the push queue. The caller opens the transaction. */
export function enqueueEdit(database: Database, searchId: string, edit: LocalEdit): void {
  if (edit.operation === 'update') {
    enqueueFieldsUpdate(database, searchId, edit);
  } else {
    database
      .insert(pendingChanges)
      .values({ ...edit, searchId })
      .onConflictDoNothing()
      .run();
  }
}

export function enqueueSearchCreation(database: Database, searchId: string): PendingRequest {
  const edit = { operation: 'create', recordType: 'search', recordId: searchId } as const;
  enqueueEdit(database, searchId, edit);
  return { ...edit, searchId, visitId: null };
}
