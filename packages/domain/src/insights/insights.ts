import { uniq } from 'es-toolkit';

import type { SearchFields } from '../entities/search';
import { getDefaultListingType, LISTING_TYPES, type ListingType } from '../entities/visit';
import type { RankedVisit } from '../scoring/ranking';
import { type Disagreement, findDisagreements } from './disagreements';
import { assessFirstChoice, type FirstChoice } from './firstChoice';
import { listLeadingVisits } from './leadingVisits';
import { computeProfileMarketGap, type RoundedMarketGap, roundMarketGap } from './marketGap';
import type { MemberInputs } from './memberInputs';
import { listPricePoints, type PricePoint } from './scoreForPrice';
import { computeSellerEstimate, type SellerEstimate } from './sellerEstimate';
import { computeTypicalHome, type TypicalHome } from './typicalHome';
import { findVisitsToCheck, type VisitToCheck } from './visitsToCheck';

export interface InsightInputs {
  search: Pick<SearchFields, 'goal' | 'budget' | 'targetArea'>;
  criterionIds: readonly string[];
  /** The members whose scores the selected profile averages. */
  profileMembers: readonly MemberInputs[];
  allMembers: readonly MemberInputs[];
  /** Every visit of the search, ranked under the selected profile. */
  rankedVisits: readonly RankedVisit[];
}

/** The figures of one listing type: sale prices and rents are never mixed. */
export interface ListingInsights {
  listingType: ListingType;
  /** The search's budget when this is the listing type of its goal, otherwise null. */
  budget: number | null;
  typicalHome: TypicalHome | null;
  pricePoints: PricePoint[];
  /** The visits of this type that have no point because they have no rank. */
  unrankedVisitCount: number;
}

export interface Insights {
  scoredVisitCount: number;
  rankedVisitCount: number;
  topScore: number | null;
  marketGap: RoundedMarketGap | null;
  firstChoice: FirstChoice | null;
  /** The listing type of the search's goal first. */
  listings: ListingInsights[];
  disagreements: Disagreement[];
  visitsToCheck: VisitToCheck[];
  sellerEstimate: SellerEstimate | null;
}

function computeListingInsights({ search, rankedVisits }: InsightInputs): ListingInsights[] {
  const visits = rankedVisits.map(({ visit }) => visit);
  const goalListingType = getDefaultListingType(search.goal);
  return uniq([goalListingType, ...LISTING_TYPES]).map((listingType) => ({
    listingType,
    budget: listingType === goalListingType ? search.budget : null,
    typicalHome: computeTypicalHome(visits, listingType),
    pricePoints: listPricePoints(rankedVisits, listingType),
    unrankedVisitCount: rankedVisits.filter(
      ({ visit, rank }) => visit.listingType === listingType && rank === null,
    ).length,
  }));
}

/** Returns everything that the Insights section says about one profile. */
export function computeInsights(inputs: InsightInputs): Insights {
  const { search, criterionIds, profileMembers, allMembers, rankedVisits } = inputs;
  const visits = rankedVisits.map(({ visit }) => visit);
  const leadingVisits = listLeadingVisits(rankedVisits);
  const marketGap = computeProfileMarketGap(profileMembers);

  return {
    scoredVisitCount: rankedVisits.filter(({ visitScore }) => visitScore.score !== null).length,
    rankedVisitCount: leadingVisits.length,
    topScore: leadingVisits[0]?.score ?? null,
    marketGap: marketGap && roundMarketGap(marketGap),
    firstChoice: assessFirstChoice(profileMembers, criterionIds, rankedVisits),
    listings: computeListingInsights(inputs),
    disagreements: findDisagreements(allMembers, criterionIds, rankedVisits),
    visitsToCheck: findVisitsToCheck(profileMembers, rankedVisits),
    sellerEstimate:
      search.goal === 'sell' ? computeSellerEstimate(visits, search.targetArea) : null,
  };
}
