import type { Visit } from '../entities/visit';
import type { RankedVisit } from '../scoring/ranking';

export interface LeadingVisit {
  visit: Visit;
  rank: number;
  score: number;
  unroundedScore: number;
}

/**
 * Returns the visits that a sentence may recommend, by rank: never one that is unscored,
 * provisional, rejected or unavailable.
 */
export function listLeadingVisits(rankedVisits: readonly RankedVisit[]): LeadingVisit[] {
  return rankedVisits
    .flatMap(({ visit, rank, visitScore: { score, unroundedScore } }) =>
      rank === null || score === null || unroundedScore === null
        ? []
        : [{ visit, rank, score, unroundedScore }],
    )
    .sort((left, right) => left.rank - right.rank);
}
