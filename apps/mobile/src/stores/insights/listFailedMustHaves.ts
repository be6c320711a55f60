import {
  type Criterion,
  findMustHaveViolation,
  type MustHaveViolation,
} from '@property-visit-notes/domain';

import type { ScoreProfile } from '../ScoreProfile';
import type { SearchStore } from '../SearchStore';

export interface FailedMustHave extends MustHaveViolation {
  criterion: Criterion;
  userId: string;
}

/** Checks each member of `profile` against their own ratings, in the order of the criteria. */
export function listFailedMustHaves(
  search: SearchStore,
  profile: ScoreProfile,
  visitId: string,
): FailedMustHave[] {
  return search.criteria.all.flatMap((criterion) =>
    profile.memberProfiles.flatMap(({ id: userId }) => {
      const priority = search.priorities.getPriority(userId, criterion.id);
      const violation =
        priority && findMustHaveViolation(priority, search.ratings.getRatings(userId, visitId));
      return violation ? [{ ...violation, criterion, userId }] : [];
    }),
  );
}
