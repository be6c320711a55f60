import {
  canManageRecord,
  canManageSearch,
  type Search,
  type SearchFields,
  searchFieldsSchema,
} from '@property-visit-notes/domain';
import { memoize } from 'es-toolkit';
import { makeObservable, observableRef } from 'mobx';

import type { SearchPreferences } from '../database/localRecords';
import { CriterionStore } from './CriterionStore';
import { DraftStore } from './DraftStore';
import { MemberStore } from './MemberStore';
import { pickChangedFields } from './pickChangedFields';
import { PriorityStore } from './PriorityStore';
import { RatingStore } from './RatingStore';
import {
  EVERYONE_PROFILE_ID,
  EveryoneProfile,
  MemberProfile,
  type ScoreProfile,
} from './ScoreProfile';
import type { SearchContext } from './SearchContext';
import { VisitPhotoStore } from './VisitPhotoStore';
import { VisitStore } from './VisitStore';

const DEFAULT_PREFERENCES: SearchPreferences = {
  sortOrder: 'score',
  profileId: null,
  comparedVisitIds: null,
  hasCompactRows: false,
};

/** One search with everything in it. */
export class SearchStore {
  record: Search;
  preferences = DEFAULT_PREFERENCES;
  readonly members: MemberStore;
  readonly priorities: PriorityStore;
  readonly criteria: CriterionStore;
  readonly visits: VisitStore;
  readonly ratings: RatingStore;
  readonly photos: VisitPhotoStore;
  readonly drafts: DraftStore;
  readonly everyoneProfile: EveryoneProfile;
  readonly getMemberProfile = memoize(
    (userId: string): MemberProfile => new MemberProfile(userId, this),
  );

  constructor(
    private readonly context: SearchContext,
    record: Search,
  ) {
    this.record = record;
    this.members = new MemberStore(context);
    this.priorities = new PriorityStore(context);
    this.criteria = new CriterionStore(context, this.priorities);
    this.visits = new VisitStore(context, (visitId, update) =>
      this.drafts.buildRebaseWrites(visitId, update),
    );
    this.ratings = new RatingStore(context);
    this.photos = new VisitPhotoStore(context);
    this.drafts = new DraftStore(context, this);
    this.everyoneProfile = new EveryoneProfile(this.visits, () =>
      this.members.active.map(({ userId }) => this.getMemberProfile(userId)),
    );
    makeObservable(this, { record: observableRef, preferences: observableRef });
  }

  get id(): string {
    return this.context.searchId;
  }

  get isOwner(): boolean {
    return canManageSearch(this.context.device.userId, this.record);
  }

  get ownProfile(): MemberProfile {
    return this.getMemberProfile(this.context.device.userId);
  }

  /** The profile chosen in the picker, or the user's own once that choice no longer exists. */
  get selectedProfile(): ScoreProfile {
    const { profileId } = this.preferences;
    if (profileId === EVERYONE_PROFILE_ID && this.members.isShared) return this.everyoneProfile;
    return (
      this.everyoneProfile.memberProfiles.find(({ id }) => id === profileId) ?? this.ownProfile
    );
  }

  /** Whether the user may rename or delete this criterion, or delete this visit or photo. */
  canManageRecord(record: { createdBy: string | null }): boolean {
    return canManageRecord(this.context.device.userId, this.record, record);
  }

  updateSearch(update: Partial<SearchFields>): void {
    const fields = pickChangedFields(this.record, searchFieldsSchema.partial().parse(update));
    if (Object.keys(fields).length === 0) return;

    const updatedAt = this.context.getNextUpdatedAt(this.record);
    this.context.commitWrites([
      {
        changes: { search: { ...this.record, ...fields, updatedAt } },
        edit: { operation: 'update', recordType: 'search', recordId: this.id, fields, updatedAt },
      },
    ]);
  }

  deleteSearch(): void {
    const deletion = { recordType: 'search', recordId: this.id } as const;
    this.context.commitWrites([
      { changes: { deletions: [deletion] }, edit: { operation: 'delete', ...deletion } },
    ]);
  }

  updatePreferences(update: Partial<SearchPreferences>): void {
    this.context.commitWrites([{ changes: { preferences: { ...this.preferences, ...update } } }]);
  }
}
