import {
  type Criterion,
  type CriterionFields,
  criterionFieldsSchema,
  DEFAULT_WEIGHT,
  MAX_CRITERIA_PER_SEARCH,
} from '@property-visit-notes/domain';
import { sortBy } from 'es-toolkit';
import { makeObservable } from 'mobx';

import type { LocalWrite } from './LocalWriter';
import { cachedComputed, createShallowMap } from './observables';
import { pickChangedFields } from './pickChangedFields';
import type { PriorityStore } from './PriorityStore';
import type { SearchContext } from './SearchContext';

export class CriterionStore {
  readonly byId = createShallowMap<Criterion>();

  constructor(
    private readonly context: SearchContext,
    private readonly priorities: PriorityStore,
  ) {
    makeObservable(this, { all: cachedComputed });
  }

  /** In the order that the members chose. */
  get all(): Criterion[] {
    return sortBy([...this.byId.values()], ['order', 'id']);
  }

  get isFull(): boolean {
    return this.byId.size >= MAX_CRITERIA_PER_SEARCH;
  }

  addCriterion(name: string): string {
    if (this.isFull)
      throw new RangeError(`a search holds at most ${MAX_CRITERIA_PER_SEARCH} criteria`);
    const criterionId = this.context.services.createId();
    const order = (this.all.at(-1)?.order ?? -1) + 1;
    this.context.commitWrites(this.buildCreationWrites(criterionId, { name, order }));
    return criterionId;
  }

  renameCriterion(criterionId: string, name: string): void {
    const fields = { name: criterionFieldsSchema.shape.name.parse(name) };
    this.context.commitWrites(this.buildUpdateWrites(criterionId, fields));
  }

  moveCriterion(criterionId: string, targetIndex: number): void {
    const criterionIds = this.all.map(({ id }) => id).filter((id) => id !== criterionId);
    criterionIds.splice(targetIndex, 0, criterionId);
    this.context.commitWrites(
      criterionIds.flatMap((id, order) => this.buildUpdateWrites(id, { order })),
    );
  }

  deleteCriterion(criterionId: string): void {
    const deletion = { recordType: 'criterion', recordId: criterionId } as const;
    this.context.commitWrites([
      { changes: { deletions: [deletion] }, edit: { operation: 'delete', ...deletion } },
    ]);
  }

  /** The new criterion has `DEFAULT_WEIGHT` for its creator, and no priority for the others. */
  buildCreationWrites(criterionId: string, fields: CriterionFields): LocalWrite[] {
    const { searchId, device } = this.context;
    const criterion: Criterion = {
      ...criterionFieldsSchema.parse(fields),
      id: criterionId,
      searchId,
      createdBy: device.userId,
      updatedAt: 0,
    };
    return [
      {
        changes: { criteria: [criterion] },
        edit: { operation: 'create', recordType: 'criterion', recordId: criterionId },
      },
      ...this.priorities.buildUpdateWrites(criterionId, { weight: DEFAULT_WEIGHT }),
    ];
  }

  private buildUpdateWrites(criterionId: string, update: Partial<CriterionFields>): LocalWrite[] {
    const criterion = this.byId.get(criterionId);
    if (!criterion) return [];
    const fields = pickChangedFields(criterion, update);
    if (Object.keys(fields).length === 0) return [];

    const updatedAt = this.context.getNextUpdatedAt(criterion);
    return [
      {
        changes: { criteria: [{ ...criterion, ...fields, updatedAt }] },
        edit: {
          operation: 'update',
          recordType: 'criterion',
          recordId: criterionId,
          fields,
          updatedAt,
        },
      },
    ];
  }
}
