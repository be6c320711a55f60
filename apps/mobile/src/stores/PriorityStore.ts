import {
  type Priority,
  type PriorityFields,
  priorityFieldsSchema,
  UNSET_PRIORITY_FIELDS,
} from '@property-visit-notes/domain';

import type { LocalWrite } from './LocalWriter';
import { createShallowMap } from './observables';
import { pickChangedFields } from './pickChangedFields';
import type { SearchContext } from './SearchContext';

const priorityUpdateSchema = priorityFieldsSchema.partial();

function getPriorityKey(userId: string, criterionId: string): string {
  return `${userId}/${criterionId}`;
}

export class PriorityStore {
  private readonly byKey = createShallowMap<Priority>();

  constructor(private readonly context: SearchContext) {}

  /** Returns undefined while the criterion is new to that member; its weight is then 0. */
  getPriority(userId: string, criterionId: string): Priority | undefined {
    return this.byKey.get(getPriorityKey(userId, criterionId));
  }

  listPriorities(userId: string): Priority[] {
    return [...this.byKey.values()].filter((priority) => priority.userId === userId);
  }

  /** Sets the user's own weight or must-have. */
  setPriority(criterionId: string, update: Partial<PriorityFields>): void {
    this.context.commitWrites(this.buildUpdateWrites(criterionId, update));
  }

  /** Gives the user the weights that `sourceUserId` has set. */
  copyWeights(sourceUserId: string): void {
    this.context.commitWrites(
      this.listPriorities(sourceUserId).flatMap(({ criterionId, weight }) =>
        this.buildUpdateWrites(criterionId, { weight }),
      ),
    );
  }

  buildUpdateWrites(criterionId: string, update: Partial<PriorityFields>): LocalWrite[] {
    const { userId } = this.context.device;
    const priority = this.getPriority(userId, criterionId);
    const fields = pickChangedFields(priority ?? {}, priorityUpdateSchema.parse(update));
    if (Object.keys(fields).length === 0) return [];

    const updatedAt = this.context.getNextUpdatedAt(priority);
    const updatedPriority = {
      ...UNSET_PRIORITY_FIELDS,
      ...priority,
      ...fields,
      criterionId,
      userId,
      updatedAt,
    };
    return [
      {
        changes: { priorities: [updatedPriority] },
        edit: {
          operation: 'update',
          recordType: 'priority',
          recordId: criterionId,
          fields,
          updatedAt,
        },
      },
    ];
  }

  applyPriority(priority: Priority): void {
    this.byKey.set(getPriorityKey(priority.userId, priority.criterionId), priority);
  }

  removeMatching(isRemoved: (priority: Priority) => boolean): void {
    for (const [key, priority] of this.byKey) {
      if (isRemoved(priority)) this.byKey.delete(key);
    }
  }
}
