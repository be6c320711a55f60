import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { VisitScore } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';

/** Returns "Provisional · 1 of 6 rated", or an empty string for a complete or missing score. */
export function describeScoreCoverage(
  { score, isProvisional, ratedCount, criterionCount }: VisitScore,
  i18n: I18n,
): string {
  if (score === null) return '';
  return compact([
    isProvisional && i18n._(msg`Provisional`),
    ratedCount < criterionCount && i18n._(msg`${ratedCount} of ${criterionCount} rated`),
  ]).join(' · ');
}
