import { z } from 'zod';

import {
  articleSchema,
  criterionSchema,
  memberSchema,
  photoSchema,
  prioritySchema,
  searchSchema,
  tombstoneSchema,
  userProfileSchema,
  visitRatingsSchema,
  visitSchema,
} from './records';

export const sessionSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  user: userProfileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** The idle poll. Each entry is kept small: the pull carries the full record. */
export const searchListSchema = z.object({
  serverTime: z.number(),
  searches: z.array(
    searchSchema
      .pick({ id: true, ownerId: true, title: true, goal: true })
      .extend({ syncTimestamp: z.number() }),
  ),
});
export type SearchList = z.infer<typeof searchListSchema>;

/** The records of one search written after `since`. `search` is always present. */
export const remoteChangesSchema = z.object({
  syncTimestamp: z.number(),
  search: searchSchema,
  members: z.array(memberSchema),
  criteria: z.array(criterionSchema),
  priorities: z.array(prioritySchema),
  visits: z.array(visitSchema),
  ratings: z.array(visitRatingsSchema),
  photos: z.array(photoSchema),
  tombstones: z.array(tombstoneSchema),
});
export type RemoteChanges = z.infer<typeof remoteChangesSchema>;

export const uploadUrlSchema = z.object({ url: z.string() });
export const downloadUrlsSchema = z.object({ url: z.string(), thumbnailUrl: z.string() });
export const redemptionSchema = z.object({ searchId: z.string() });
export const articleListSchema = z.array(articleSchema);
