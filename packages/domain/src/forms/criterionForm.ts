import { z } from 'zod';

import { type CriterionFields, criterionFieldsSchema } from '../entities/criterion';
import { foldText } from '../foldText';
import type { FormIssueReason } from './typedFields';

type NamedCriterion = Pick<CriterionFields, 'name'>;

function normalizeName(name: string): string {
  return foldText(name).replace(/\s+/g, ' ');
}

/** Compares `name` with the names of `criteria`, ignoring case, accents and repeated spaces. */
export function isCriterionNameTaken(name: string, criteria: readonly NamedCriterion[]): boolean {
  const normalizedName = normalizeName(name);
  return criteria.some((criterion) => normalizeName(criterion.name) === normalizedName);
}

/** Returns the schema of a criterion's typed name, which none of `otherCriteria` may have. */
export function createCriterionFormSchema(
  otherCriteria: readonly NamedCriterion[],
): z.ZodType<NamedCriterion, NamedCriterion> {
  const reason: FormIssueReason = 'duplicateCriterion';
  return z.object({
    name: criterionFieldsSchema.shape.name.refine(
      (name) => !isCriterionNameTaken(name, otherCriteria),
      { params: { reason } },
    ),
  });
}
