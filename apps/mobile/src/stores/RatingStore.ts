import {
  type RatingsByCriterionId,
  type RatingsByVisitId,
  starsSchema,
  type VisitRatings,
} from '@property-visit-notes/domain';
import { omit, pickBy } from 'es-toolkit';
import type { ObservableMap } from 'mobx';

import type { LocalWrite } from './LocalWriter';
import { createShallowMap } from './observables';
import type { SearchContext } from './SearchContext';

export const NO_RATINGS: RatingsByCriterionId = {};

/** Holds one observable per visit and member: one per rating takes 20 times the memory. */
export class RatingStore {
  private readonly recordsByUserId = new Map<string, ObservableMap<string, VisitRatings>>();

  constructor(private readonly context: SearchContext) {}

  getRatings(userId: string, visitId: string): RatingsByCriterionId {
    return this.getRecordsByVisitId(userId).get(visitId)?.stars ?? NO_RATINGS;
  }

  getRatingsByVisitId(userId: string): RatingsByVisitId {
    const records = [...this.getRecordsByVisitId(userId).values()];
    return Object.fromEntries(records.map(({ visitId, stars }) => [visitId, stars]));
  }

  /** Sets the user's own ratings for the criteria named in `update`; null clears one. */
  setRatings(visitId: string, update: RatingsByCriterionId): void {
    this.context.commitWrites(this.buildUpdateWrites(visitId, update));
  }

  buildUpdateWrites(visitId: string, update: RatingsByCriterionId): LocalWrite[] {
    const { userId } = this.context.device;
    const record = this.getRecordsByVisitId(userId).get(visitId);
    const fields = pickBy(
      update,
      (stars, criterionId) => starsSchema.parse(stars) !== (record?.stars[criterionId] ?? null),
    );
    if (Object.keys(fields).length === 0) return [];

    const updatedAt = this.context.getNextUpdatedAt(record);
    const stars = { ...record?.stars, ...update };
    return [
      {
        changes: { ratings: [{ visitId, userId, stars, updatedAt }] },
        edit: {
          operation: 'update',
          recordType: 'ratings',
          recordId: visitId,
          visitId,
          fields,
          updatedAt,
        },
      },
    ];
  }

  applyRatings(record: VisitRatings): void {
    this.getRecordsByVisitId(record.userId).set(record.visitId, record);
  }

  removeMember(userId: string): void {
    this.getRecordsByVisitId(userId).clear();
  }

  removeVisit(visitId: string): void {
    for (const records of this.recordsByUserId.values()) records.delete(visitId);
  }

  removeCriterion(criterionId: string): void {
    for (const records of this.recordsByUserId.values()) {
      for (const record of records.values()) {
        if (criterionId in record.stars) {
          this.applyRatings({ ...record, stars: omit(record.stars, [criterionId]) });
        }
      }
    }
  }

  private getRecordsByVisitId(userId: string): ObservableMap<string, VisitRatings> {
    let records = this.recordsByUserId.get(userId);
    if (!records) {
      records = createShallowMap();
      this.recordsByUserId.set(userId, records);
    }
    return records;
  }
}
