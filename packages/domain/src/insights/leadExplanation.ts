import { groupBy, sumBy } from 'es-toolkit';

import type { RankedVisit } from '../scoring/ranking';
import { listWeightedCriteria, POINTS_PER_STAR } from '../scoring/score';
import { type LeadingVisit, listLeadingVisits } from './leadingVisits';
import type { CriterionPoints } from './marketGap';
import { getStars, type ScoreInputs } from './memberInputs';
import { comparePointsDescending, isScoreHigher } from './scoreTolerance';

export interface LeadExplanation {
  first: LeadingVisit;
  second: LeadingVisit;
  isTie: boolean;
  /** The criteria on which `first` gains points over `second`, largest gain first. */
  firstAdvantages: CriterionPoints[];
  /** The criteria on which `second` gains points over `first`, largest gain first. */
  secondAdvantages: CriterionPoints[];
  /**
   * True when the same members rated both visits on the same criteria. Only then do the advantages
   * add up to the difference between the two scores.
   */
  hasSameCoverage: boolean;
}

/** Splits the difference between two visits over the criteria that the member rated on both. */
function splitDifference(member: ScoreInputs, visitId: string, otherId: string): CriterionPoints[] {
  const differences = listWeightedCriteria(member.weights).flatMap(({ criterionId, weight }) => {
    const stars = getStars(member, visitId, criterionId);
    const otherStars = getStars(member, otherId, criterionId);
    if (stars === null || otherStars === null) return [];
    return [{ criterionId, weight, starDifference: stars - otherStars }];
  });
  const weightSum = sumBy(differences, ({ weight }) => weight);
  return differences.map(({ criterionId, weight, starDifference }) => ({
    criterionId,
    points: (POINTS_PER_STAR * weight * starDifference) / weightSum,
  }));
}

function listAdvantages(
  members: readonly ScoreInputs[],
  visitId: string,
  otherId: string,
): CriterionPoints[] {
  const memberParts = members
    .map((member) => splitDifference(member, visitId, otherId))
    .filter((parts) => parts.length > 0);
  return Object.entries(groupBy(memberParts.flat(), ({ criterionId }) => criterionId))
    .map(([criterionId, parts]) => ({
      criterionId,
      points: sumBy(parts, ({ points }) => points) / memberParts.length,
    }))
    .filter(({ points }) => isScoreHigher(points, 0))
    .sort((left, right) => comparePointsDescending(left.points, right.points));
}

function hasRatedSameCriteria(member: ScoreInputs, visitId: string, otherId: string): boolean {
  return listWeightedCriteria(member.weights).every(
    ({ criterionId }) =>
      (getStars(member, visitId, criterionId) === null) ===
      (getStars(member, otherId, criterionId) === null),
  );
}

/** Explains the difference between the two best-ranked of `comparedVisits`, if two have a rank. */
export function explainLead(
  members: readonly ScoreInputs[],
  comparedVisits: readonly RankedVisit[],
): LeadExplanation | null {
  const [first, second] = listLeadingVisits(comparedVisits);
  if (!first || !second) return null;

  const firstId = first.visit.id;
  const secondId = second.visit.id;
  return {
    first,
    second,
    isTie: !isScoreHigher(first.unroundedScore, second.unroundedScore),
    firstAdvantages: listAdvantages(members, firstId, secondId),
    secondAdvantages: listAdvantages(members, secondId, firstId),
    hasSameCoverage: members.every((member) => hasRatedSameCriteria(member, firstId, secondId)),
  };
}
