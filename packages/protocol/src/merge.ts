import { isVisitTextField, type TextConflict } from '@property-visit-notes/domain';

import type { FieldChange, FieldChanges } from './requests';

export interface ChangeAuthor {
  userId: string;
  /** Identifies one sign-in on one phone, and survives token refreshes. */
  sessionId: string;
}

export interface MergeContext extends ChangeAuthor {
  /** The search's `syncTimestamp` for this write. */
  syncTimestamp: number;
}

/** Describes the stored value of one field. */
export interface FieldVersion {
  updatedAt: number;
  sessionId: string;
  authorId: string;
  /** The highest `sequence` received from each session, accepted or not. */
  sequenceBySessionId: Readonly<Record<string, number>>;
}

/** A field without an entry was never written, and accepts any change. */
export type FieldVersions = Readonly<Record<string, FieldVersion>>;

export interface VersionedFields<Fields> {
  fields: Fields;
  fieldVersions: FieldVersions;
}

export type NewTextConflict = Omit<TextConflict, 'id'>;

export interface MergeResult<Fields> extends VersionedFields<Fields> {
  /** The record's `updatedAt`: the maximum over its fields. */
  updatedAt: number;
  newTextConflicts: NewTextConflict[];
}

/** Returns the versions of a created record: `updatedAt` 0, so that any later edit is accepted. */
export function createFieldVersions(
  fields: object,
  { userId, sessionId }: ChangeAuthor,
  sequence?: number,
): FieldVersions {
  const version: FieldVersion = {
    updatedAt: 0,
    sessionId,
    authorId: userId,
    sequenceBySessionId: sequence === undefined ? {} : { [sessionId]: sequence },
  };
  return Object.fromEntries(Object.keys(fields).map((field) => [field, version]));
}

interface MergedField {
  value: unknown;
  version: FieldVersion;
  /** A value that lost although the author of the winning value had not seen it. */
  discarded?: { value: unknown; authorId: string };
}

function mergeField(
  storedValue: unknown,
  storedVersion: FieldVersion | undefined,
  change: FieldChange,
  { userId, sessionId, syncTimestamp }: MergeContext,
): MergedField {
  const updatedAt = Math.min(change.updatedAt, syncTimestamp);
  const sequenceBySessionId = {
    ...storedVersion?.sequenceBySessionId,
    [sessionId]: change.sequence,
  };
  const acceptedField: MergedField = {
    value: change.value,
    version: { updatedAt, sessionId, authorId: userId, sequenceBySessionId },
  };
  if (!storedVersion) return acceptedField;

  const isRepeated = change.sequence <= (storedVersion.sequenceBySessionId[sessionId] ?? -1);
  if (isRepeated) return { value: storedValue, version: storedVersion };

  if (updatedAt < storedVersion.updatedAt) {
    return {
      value: storedValue,
      version: { ...storedVersion, sequenceBySessionId },
      discarded: { value: change.value, authorId: userId },
    };
  }

  const hasSeenStoredValue =
    storedVersion.sessionId === sessionId || storedValue === change.baseValue;
  if (hasSeenStoredValue) return acceptedField;
  return { ...acceptedField, discarded: { value: storedValue, authorId: storedVersion.authorId } };
}

function findTextConflict(
  field: string,
  { value, discarded }: MergedField,
): NewTextConflict | null {
  if (!isVisitTextField(field) || typeof discarded?.value !== 'string') return null;
  if (discarded.value === '' || discarded.value === value) return null;
  return { field, text: discarded.value, authorId: discarded.authorId };
}

/** Merges `changes` into `stored`, field by field: the latest `updatedAt` wins. */
export function mergeChanges<Fields extends object>(
  stored: VersionedFields<Fields>,
  changes: FieldChanges,
  context: MergeContext,
): MergeResult<Fields> {
  const storedValues = new Map(Object.entries(stored.fields));
  const mergedValues: Record<string, unknown> = {};
  const fieldVersions = { ...stored.fieldVersions };
  const newTextConflicts: NewTextConflict[] = [];

  for (const [field, change] of Object.entries(changes)) {
    if (!change) continue;
    const mergedField = mergeField(storedValues.get(field), fieldVersions[field], change, context);
    mergedValues[field] = mergedField.value;
    fieldVersions[field] = mergedField.version;
    const textConflict = findTextConflict(field, mergedField);
    if (textConflict) newTextConflicts.push(textConflict);
  }

  return {
    fields: { ...stored.fields, ...mergedValues },
    fieldVersions,
    updatedAt: Math.max(0, ...Object.values(fieldVersions).map((version) => version.updatedAt)),
    newTextConflicts,
  };
}
