import {
  type ChangeAuthor,
  createFieldVersions,
  type FieldChanges,
  type FieldVersions,
  mergeChanges,
  type MergeResult,
} from '@property-visit-notes/protocol';

/** The records of one type in one search, each with the `syncTimestamp` of its last write. */
export class SyncedTable<Row extends object> {
  private readonly entriesByKey = new Map<string, { row: Row; syncTimestamp: number }>();
  private readonly fieldVersionsByKey = new Map<string, FieldVersions>();

  constructor(
    private readonly getKey: (row: Row) => string,
    private readonly advanceSyncTimestamp: () => number,
  ) {}

  get rowCount(): number {
    return this.entriesByKey.size;
  }

  getRow(key: string): Row | undefined {
    return this.entriesByKey.get(key)?.row;
  }

  listRows(since = 0): Row[] {
    return [...this.entriesByKey.values()]
      .filter(({ syncTimestamp }) => syncTimestamp > since)
      .map(({ row }) => row);
  }

  writeRow(row: Row): Row {
    this.entriesByKey.set(this.getKey(row), { row, syncTimestamp: this.advanceSyncTimestamp() });
    return row;
  }

  createRow(row: Row, author: ChangeAuthor, sequence?: number): Row {
    this.fieldVersionsByKey.set(this.getKey(row), createFieldVersions(row, author, sequence));
    return this.writeRow(row);
  }

  /** With an empty `update`, makes the next pull carry the matching rows again. */
  updateRows(isMatch: (row: Row) => boolean, update: Partial<Row>): void {
    for (const row of this.listRows().filter(isMatch)) this.writeRow({ ...row, ...update });
  }

  deleteRows(isMatch: (row: Row) => boolean): void {
    for (const row of this.listRows().filter(isMatch)) this.entriesByKey.delete(this.getKey(row));
  }

  /** Stores the merged field versions under `key`. The caller writes the merged row. */
  mergeFields<Fields extends object>(
    key: string,
    fields: Fields,
    changes: FieldChanges,
    author: ChangeAuthor,
  ): MergeResult<Fields> {
    const fieldVersions = this.fieldVersionsByKey.get(key) ?? {};
    const context = { ...author, syncTimestamp: this.advanceSyncTimestamp() };
    const result = mergeChanges({ fields, fieldVersions }, changes, context);
    this.fieldVersionsByKey.set(key, result.fieldVersions);
    return result;
  }

  mergeRow(row: Row, changes: FieldChanges, author: ChangeAuthor): Row {
    const { fields, updatedAt } = this.mergeFields(this.getKey(row), row, changes, author);
    return this.writeRow({ ...fields, updatedAt });
  }
}
