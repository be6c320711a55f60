import {
  type Checklist,
  type ChecklistState,
  MAX_VISITS_PER_SEARCH,
  type Visit,
  VISIT_TEXT_FIELDS,
  type VisitFields,
  visitFieldsSchema,
  type VisitTextField,
} from '@property-visit-notes/domain';
import { pick } from 'es-toolkit';
import { makeObservable } from 'mobx';

import type { LocalWrite } from './LocalWriter';
import { cachedComputed, createShallowMap } from './observables';
import { pickChangedFields } from './pickChangedFields';
import type { SearchContext } from './SearchContext';

const visitUpdateSchema = visitFieldsSchema.partial();

export class VisitStore {
  readonly byId = createShallowMap<Visit>();
  /** The visits that have at least one text conflict. */
  readonly conflictedById = createShallowMap<Visit>();

  constructor(
    private readonly context: SearchContext,
    private readonly buildDraftWrites: (
      visitId: string,
      update: Partial<VisitFields>,
    ) => LocalWrite[],
  ) {
    makeObservable(this, { all: cachedComputed });
  }

  /** Unordered; `ScoreProfile.rankedVisits` gives the order. */
  get all(): Visit[] {
    return [...this.byId.values()];
  }

  get isFull(): boolean {
    return this.byId.size >= MAX_VISITS_PER_SEARCH;
  }

  createVisit(fields: VisitFields): string {
    const visitId = this.context.services.createId();
    this.context.commitWrites(this.buildCreationWrites(visitId, fields));
    return visitId;
  }

  updateVisit(visitId: string, update: Partial<VisitFields>): void {
    this.context.commitWrites([
      ...this.buildUpdateWrites(visitId, update, this.requireVisit(visitId)),
      ...this.buildDraftWrites(visitId, update),
    ]);
  }

  setChecklistItem(visitId: string, itemId: string, state: ChecklistState): void {
    const visit = this.requireVisit(visitId);
    this.context.commitWrites(this.buildChecklistWrites(visit, { [itemId]: state }));
  }

  deleteVisit(visitId: string): void {
    const deletion = { recordType: 'visit', recordId: visitId } as const;
    this.context.commitWrites([
      { changes: { deletions: [deletion] }, edit: { operation: 'delete', ...deletion, visitId } },
    ]);
  }

  buildCreationWrites(
    visitId: string,
    fields: VisitFields,
    checklist: Checklist = {},
  ): LocalWrite[] {
    if (this.isFull) throw new RangeError(`a search holds at most ${MAX_VISITS_PER_SEARCH} visits`);
    const visit: Visit = {
      ...visitFieldsSchema.parse(fields),
      id: visitId,
      searchId: this.context.searchId,
      createdBy: this.context.device.userId,
      checklist: {},
      textConflicts: [],
      updatedAt: 0,
    };
    return [
      {
        changes: { visits: [visit] },
        edit: { operation: 'create', recordType: 'visit', recordId: visitId, visitId },
      },
      ...this.buildChecklistWrites(visit, checklist),
    ];
  }

  /** `baseTexts` are the texts that the user saw when the edit started. */
  buildUpdateWrites(
    visitId: string,
    update: Partial<VisitFields>,
    baseTexts: Record<VisitTextField, string>,
  ): LocalWrite[] {
    const visit = this.requireVisit(visitId);
    const fields = pickChangedFields(visit, visitUpdateSchema.parse(update));
    if (Object.keys(fields).length === 0) return [];

    const updatedAt = this.context.getNextUpdatedAt(visit);
    const baseValues = pick(baseTexts, VISIT_TEXT_FIELDS);
    return [
      {
        changes: { visits: [{ ...visit, ...fields, updatedAt }] },
        edit: {
          operation: 'update',
          recordType: 'visit',
          recordId: visitId,
          visitId,
          fields,
          baseValues,
          updatedAt,
        },
      },
    ];
  }

  applyVisit(visit: Visit): void {
    this.byId.set(visit.id, visit);
    if (visit.textConflicts.length > 0) this.conflictedById.set(visit.id, visit);
    else this.conflictedById.delete(visit.id);
  }

  removeVisit(visitId: string): void {
    this.byId.delete(visitId);
    this.conflictedById.delete(visitId);
  }

  requireVisit(visitId: string): Visit {
    const visit = this.byId.get(visitId);
    if (!visit) throw new Error(`visit ${visitId} is not in search ${this.context.searchId}`);
    return visit;
  }

  private buildChecklistWrites(visit: Visit, fields: Checklist): LocalWrite[] {
    if (Object.keys(fields).length === 0) return [];

    const updatedAt = this.context.getNextUpdatedAt(visit);
    const checklist = { ...visit.checklist, ...fields };
    return [
      {
        changes: { visits: [{ ...visit, checklist, updatedAt }] },
        edit: {
          operation: 'update',
          recordType: 'checklist',
          recordId: visit.id,
          visitId: visit.id,
          fields,
          updatedAt,
        },
      },
    ];
  }
}
