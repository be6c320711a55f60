// What Visit detail and the PDF report both show, in the same order.
import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Visit, VisitScore } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';

import type { LocalPhoto } from '../database/localRecords';
import type { SearchStore } from '../stores/SearchStore';

export function listPhotosCoverFirst({ photos }: SearchStore, visit: Visit): LocalPhoto[] {
  const cover = photos.getCoverPhoto(visit);
  return cover ? [cover, ...photos.listPhotos(visit.id).filter((photo) => photo !== cover)] : [];
}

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
