import {
  averageVisitScores,
  createVisitScorer,
  type RankedVisit,
  rankVisits,
  type RatingsByVisitId,
  UNSCORED,
  type VisitScore,
  type WeightsByCriterionId,
} from '@property-visit-notes/domain';
import { compareShallow, computed, makeObservable } from 'mobx';

import { cachedComputed } from './observables';
import type { PriorityStore } from './PriorityStore';
import { NO_RATINGS, type RatingStore } from './RatingStore';
import type { VisitStore } from './VisitStore';

/** Contains a character that no user id has. */
export const EVERYONE_PROFILE_ID = '*everyone';

/** The scores of a search from one point of view. They are computed, and never stored. */
export interface ScoreProfile {
  /** A member's user id, or `EVERYONE_PROFILE_ID`. */
  readonly id: string;
  /** The profiles that this one averages; for a member, only itself. */
  readonly memberProfiles: readonly MemberProfile[];
  readonly rankedVisits: readonly RankedVisit[];
  getVisitScore(visitId: string): VisitScore;
}

interface ScoredRecords {
  visits: VisitStore;
  priorities: PriorityStore;
  ratings: RatingStore;
}

export class MemberProfile implements ScoreProfile {
  readonly memberProfiles: readonly MemberProfile[] = [this];

  constructor(
    readonly id: string,
    private readonly records: ScoredRecords,
  ) {
    makeObservable<this, 'scoreRatings'>(this, {
      // Compared by value, so that another member's priority change does not rescore this profile.
      weights: computed({ keepAlive: true, equals: compareShallow }),
      ratingsByVisitId: cachedComputed,
      scoresByVisitId: cachedComputed,
      rankedVisits: cachedComputed,
      scoreRatings: cachedComputed,
    });
  }

  /** A criterion that is missing has weight 0. */
  get weights(): WeightsByCriterionId {
    const priorities = this.records.priorities.listPriorities(this.id);
    return Object.fromEntries(priorities.map(({ criterionId, weight }) => [criterionId, weight]));
  }

  get hasWeights(): boolean {
    return Object.values(this.weights).some((weight) => weight > 0);
  }

  get ratingsByVisitId(): RatingsByVisitId {
    return this.records.ratings.getRatingsByVisitId(this.id);
  }

  get scoresByVisitId(): ReadonlyMap<string, VisitScore> {
    const { ratingsByVisitId, scoreRatings } = this;
    return new Map(
      this.records.visits.all.map(({ id }) => [
        id,
        scoreRatings(ratingsByVisitId[id] ?? NO_RATINGS),
      ]),
    );
  }

  get rankedVisits(): RankedVisit[] {
    const { scoresByVisitId } = this;
    return rankVisits(this.records.visits.all, ({ id }) => scoresByVisitId.get(id) ?? UNSCORED);
  }

  getVisitScore(visitId: string): VisitScore {
    return this.scoreRatings(this.records.ratings.getRatings(this.id, visitId));
  }

  private get scoreRatings(): ReturnType<typeof createVisitScorer> {
    return createVisitScorer(this.weights);
  }
}

export class EveryoneProfile implements ScoreProfile {
  readonly id = EVERYONE_PROFILE_ID;

  constructor(
    private readonly visits: VisitStore,
    private readonly listMemberProfiles: () => MemberProfile[],
  ) {
    makeObservable(this, { memberProfiles: cachedComputed, rankedVisits: cachedComputed });
  }

  get memberProfiles(): MemberProfile[] {
    return this.listMemberProfiles();
  }

  get rankedVisits(): RankedVisit[] {
    const memberScores = this.memberProfiles.map((profile) => profile.scoresByVisitId);
    return rankVisits(this.visits.all, ({ id }) =>
      averageVisitScores(
        memberScores.map((scoresByVisitId) => scoresByVisitId.get(id) ?? UNSCORED),
      ),
    );
  }

  getVisitScore(visitId: string): VisitScore {
    return averageVisitScores(this.memberProfiles.map((profile) => profile.getVisitScore(visitId)));
  }
}
