import { mapValues, uniq } from 'es-toolkit';
import * as fc from 'fast-check';

import {
  averageVisitScores,
  createVisitScorer,
  type MemberInputs,
  rankVisits,
  type RatingsByVisitId,
  type Visit,
  type WeightsByCriterionId,
} from '../../src';
import { buildVisit } from '../factories';

export const PROPERTY_PARAMETERS = { seed: 20270108, numRuns: 500 };
export const CRITERION_IDS = ['light', 'quiet', 'shops', 'commute'];
export const VISIT_IDS = ['a', 'b', 'c', 'd', 'e'];

export function buildMember(
  weights: WeightsByCriterionId,
  ratingsByVisitId: RatingsByVisitId,
  id = 'camille',
): MemberInputs {
  return { id, weights, ratingsByVisitId };
}

/** Ranks the visits named in the ratings or in `fieldsByVisitId`. Ties are in id order. */
export function rankMemberVisits(
  members: readonly MemberInputs[],
  fieldsByVisitId: Record<string, Partial<Visit>> = {},
) {
  const visitIds = uniq(
    [fieldsByVisitId, ...members.map((member) => member.ratingsByVisitId)].flatMap(Object.keys),
  );
  return rankVisits(
    visitIds.map((id) => buildVisit({ id, ...fieldsByVisitId[id] })),
    ({ id }) =>
      averageVisitScores(
        members.map((member) =>
          createVisitScorer(member.weights)(member.ratingsByVisitId[id] ?? {}),
        ),
      ),
  );
}

/** Ranks visits rated on a single criterion, so that each score is 20 × `stars`. */
export function rankStarredVisits(visits: Record<string, Partial<Visit> & { stars?: number }>) {
  const ratingsByVisitId = mapValues(visits, ({ stars }) => ({ light: stars ?? null }));
  return rankMemberVisits([buildMember({ light: 1 }, ratingsByVisitId)], visits);
}

export function createRecordArbitrary<Value>(keys: string[], value: fc.Arbitrary<Value>) {
  return fc.record(Object.fromEntries(keys.map((key) => [key, value])));
}

function createMembersArbitrary(stars: fc.Arbitrary<number | null>) {
  const member = fc.record({
    weights: createRecordArbitrary(CRITERION_IDS, fc.nat(5)),
    ratingsByVisitId: createRecordArbitrary(VISIT_IDS, createRecordArbitrary(CRITERION_IDS, stars)),
  });
  return fc
    .array(member, { minLength: 1, maxLength: 3 })
    .map((members) => members.map((inputs, index) => ({ ...inputs, id: `member${index}` })));
}

export const fullyRatingMembersArbitrary = createMembersArbitrary(fc.nat(5));
export const membersArbitrary = createMembersArbitrary(fc.option(fc.nat(5), { freq: 3 }));
