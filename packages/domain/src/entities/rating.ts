import { z } from 'zod';

import { MAX_STARS } from '../limits';

/** 0 is a rating; null is unrated. */
export const starsSchema = z.int().min(0).max(MAX_STARS).nullable();

/** A missing key or a null value means unrated. */
export type RatingsByCriterionId = Readonly<Record<string, number | null>>;
export type RatingsByVisitId = Readonly<Record<string, RatingsByCriterionId>>;

/** All the ratings that one member gave to one visit. */
export interface VisitRatings {
  visitId: string;
  userId: string;
  stars: RatingsByCriterionId;
  updatedAt: number;
}
