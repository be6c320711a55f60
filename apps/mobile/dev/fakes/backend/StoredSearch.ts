import {
  canManageRecord,
  type Criterion,
  type Invitation,
  type Member,
  type Photo,
  type Priority,
  type Search,
  type Visit,
  type VisitRatings,
} from '@property-visit-notes/domain';
import type { ChangeAuthor, RemoteChanges, Tombstone } from '@property-visit-notes/protocol';

import type { Clock } from '../../../src/services/Clock';
import { assertOrRefuse } from './RefusalError';
import { SyncedTable } from './SyncedTable';

interface RecordsByType {
  criterion: Criterion;
  visit: Visit;
  photo: Photo;
}
type RecordType = keyof RecordsByType;

/** An active member's access to one search. */
export interface SearchAccess {
  search: StoredSearch;
  author: ChangeAuthor;
}

export function joinKey(...parts: string[]): string {
  return parts.join('/');
}

/** Everything that the fake backend holds for one search. */
export class StoredSearch {
  syncTimestamp = 0;
  readonly searchTable = this.createTable<Search>(({ id }) => id);
  readonly members = this.createTable<Member>(({ userId }) => userId);
  readonly criteria = this.createTable<Criterion>(({ id }) => id);
  readonly priorities = this.createTable<Priority>((row) => joinKey(row.criterionId, row.userId));
  readonly visits = this.createTable<Visit>(({ id }) => id);
  readonly ratings = this.createTable<VisitRatings>((row) => joinKey(row.visitId, row.userId));
  readonly photos = this.createTable<Photo>(({ id }) => id);
  readonly tombstones = this.createTable<Tombstone>((row) => joinKey(row.recordType, row.recordId));
  readonly invitationsByCode = new Map<string, Invitation>();
  /** Each uploaded file, as a URI that `PhotoFiles.importPhoto` can read. */
  readonly fileUrisByPhotoId = new Map<string, string>();

  private readonly tablesByType: { [Type in RecordType]: SyncedTable<RecordsByType[Type]> } = {
    criterion: this.criteria,
    visit: this.visits,
    photo: this.photos,
  };

  constructor(
    readonly id: string,
    readonly clock: Clock,
  ) {}

  get record(): Search {
    const record = this.searchTable.getRow(this.id);
    assertOrRefuse(record, 'not_found');
    return record;
  }

  isActiveMember(userId: string): boolean {
    return this.members.getRow(userId)?.isActive ?? false;
  }

  addMember(member: Pick<Member, 'userId' | 'displayName' | 'role'>): void {
    const joinedAt = new Date(this.clock.getTime()).toISOString();
    this.members.writeRow({ ...member, joinedAt, isActive: true });
    for (const table of [this.priorities, this.ratings]) {
      table.updateRows(({ userId }) => userId === member.userId, {});
    }
  }

  /** Returns undefined for an unknown id, and refuses a deleted one. */
  findRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    assertOrRefuse(!this.tombstones.getRow(joinKey(type, id)), 'record_deleted');
    return this.tablesByType[type].getRow(id);
  }

  requireRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] {
    const record = this.findRecord(type, id);
    assertOrRefuse(record, 'not_found');
    return record;
  }

  /** Replaces the record, known or not, with a tombstone. The caller removes its children. */
  deleteRecord(recordType: RecordType, recordId: string, userId: string): void {
    const table = this.tablesByType[recordType];
    const record = table.getRow(recordId);
    assertOrRefuse(!record || canManageRecord(userId, this.record, record), 'permission_denied');
    table.deleteRows(({ id }) => id === recordId);
    this.tombstones.writeRow({ recordType, recordId });
    if (recordType === 'photo') this.fileUrisByPhotoId.delete(recordId);
  }

  getChanges(since: number): RemoteChanges {
    const isVisible = ({ userId }: { userId: string }): boolean => this.isActiveMember(userId);
    return {
      syncTimestamp: this.syncTimestamp,
      search: this.record,
      members: this.members.listRows(since),
      criteria: this.criteria.listRows(since),
      priorities: this.priorities.listRows(since).filter(isVisible),
      visits: this.visits.listRows(since),
      ratings: this.ratings.listRows(since).filter(isVisible),
      photos: this.photos.listRows(since),
      tombstones: this.tombstones.listRows(since),
    };
  }

  private createTable<Row extends object>(getKey: (row: Row) => string): SyncedTable<Row> {
    return new SyncedTable(getKey, () => {
      this.syncTimestamp = Math.max(this.clock.getTime(), this.syncTimestamp + 1);
      return this.syncTimestamp;
    });
  }
}
