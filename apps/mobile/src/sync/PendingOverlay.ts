import { groupBy, uniq } from 'es-toolkit';

import type { PendingRecordType } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import { listEntries } from '../database/pendingChangeQueries';
import type { PendingChange } from '../database/schema';

interface PendingUpdate {
  fields: object;
  updatedAt: number;
}

function getRecordKey(record: Pick<PendingChange, 'recordType' | 'recordId'>): string {
  return `${record.recordType}/${record.recordId}`;
}

/** The queued deletions of one search, and the queued updates of `recordIds`, rejected or not. */
export class PendingOverlay {
  readonly deletedCriterionIds: string[];
  private readonly deletedRecordKeys: Set<string>;
  private readonly updatesByRecordKey: Record<string, PendingChange[]>;

  constructor(database: Database, searchId: string, recordIds: string[]) {
    const deletions = listEntries(database, { searchId, operation: 'delete' });
    this.deletedRecordKeys = new Set(deletions.map(getRecordKey));
    this.deletedCriterionIds = deletions
      .filter(({ recordType }) => recordType === 'criterion')
      .map(({ recordId }) => recordId);
    this.updatesByRecordKey = groupBy(
      listEntries(database, { searchId, operation: 'update', recordIds: uniq(recordIds) }),
      getRecordKey,
    );
  }

  isDeleted(recordType: PendingRecordType, recordId: string): boolean {
    return this.deletedRecordKeys.has(getRecordKey({ recordType, recordId }));
  }

  getUpdate(recordType: PendingRecordType, recordId: string): PendingUpdate | undefined {
    const entries = this.updatesByRecordKey[getRecordKey({ recordType, recordId })];
    return (
      entries && {
        fields: Object.fromEntries(entries.map(({ field, value }) => [field, value])),
        updatedAt: Math.max(...entries.map(({ updatedAt }) => updatedAt)),
      }
    );
  }

  applyUpdate<Row extends { updatedAt: number }>(
    recordType: PendingRecordType,
    recordId: string,
    row: Row,
  ): Row {
    const update = this.getUpdate(recordType, recordId);
    if (!update) return row;
    return { ...row, ...update.fields, updatedAt: Math.max(row.updatedAt, update.updatedAt) };
  }
}
