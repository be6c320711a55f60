import { compact } from 'es-toolkit';

import type { Visit, VisitStatus } from '../entities/visit';
import { foldText } from '../foldText';
import type { RankedVisit } from '../scoring/ranking';

export interface VisitFilter {
  query: string;
  /** Null matches every status. */
  status: VisitStatus | null;
}

const TERM_SEPARATOR = /[\s,.'’-]+/;

// An edit replaces the visit object, so a cached text is never stale.
const foldedTextsByVisit = new WeakMap<Visit, string>();

function getFoldedText(visit: Visit): string {
  let foldedText = foldedTextsByVisit.get(visit);
  if (foldedText === undefined) {
    const { addressLabel, contactName, pros, cons, notes } = visit;
    foldedText = foldText([addressLabel, contactName ?? '', pros, cons, notes].join('\n'));
    foldedTextsByVisit.set(visit, foldedText);
  }
  return foldedText;
}

/**
 * Keeps the visits that have `status` and whose address, contact name, pros, cons or notes contain
 * every word of `query`, ignoring case and accents.
 */
export function filterRankedVisits(
  rankedVisits: readonly RankedVisit[],
  { query, status }: VisitFilter,
): RankedVisit[] {
  const terms = compact(foldText(query).split(TERM_SEPARATOR));
  return rankedVisits.filter(
    ({ visit }) =>
      (status === null || visit.status === status) &&
      terms.every((term) => getFoldedText(visit).includes(term)),
  );
}
