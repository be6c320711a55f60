// Response schemas check structure only. The limits are enforced once, on requests, so a pull is
// cheap to parse and a phone still reads records that a server with wider limits accepted.
import {
  ARTICLE_STAGES,
  type Article,
  checklistStateSchema,
  type Criterion,
  ENERGY_CLASSES,
  type Invitation,
  INVITATION_STATES,
  LISTING_TYPES,
  localeSchema,
  type Member,
  MEMBER_ROLES,
  type Photo,
  type Priority,
  type Search,
  SEARCH_GOALS,
  type UserProfile,
  type Visit,
  VISIT_STATUSES,
  VISIT_TEXT_FIELDS,
  type VisitRatings,
} from '@property-visit-notes/domain';
import { z } from 'zod';

export const userProfileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  locale: localeSchema,
  createdAt: z.string(),
}) satisfies z.ZodType<UserProfile>;

export const searchSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  goal: z.enum(SEARCH_GOALS),
  city: z.string().nullable(),
  budget: z.number().nullable(),
  targetArea: z.number().nullable(),
  currency: z.string(),
  createdAt: z.string(),
  updatedAt: z.number(),
}) satisfies z.ZodType<Search>;

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(MEMBER_ROLES),
  joinedAt: z.string(),
  isActive: z.boolean(),
}) satisfies z.ZodType<Member>;

export const invitationSchema = z.object({
  id: z.string(),
  searchId: z.string(),
  code: z.string(),
  url: z.string(),
  expiresAt: z.string(),
  state: z.enum(INVITATION_STATES),
  usedBy: z.string().nullable(),
}) satisfies z.ZodType<Invitation>;

export const criterionSchema = z.object({
  id: z.string(),
  searchId: z.string(),
  name: z.string(),
  order: z.number(),
  createdBy: z.string().nullable(),
  updatedAt: z.number(),
}) satisfies z.ZodType<Criterion>;

export const prioritySchema = z.object({
  criterionId: z.string(),
  userId: z.string(),
  weight: z.number(),
  minimumStars: z.number().nullable(),
  updatedAt: z.number(),
}) satisfies z.ZodType<Priority>;

export const visitSchema = z.object({
  id: z.string(),
  searchId: z.string(),
  createdBy: z.string().nullable(),
  addressLabel: z.string(),
  listingType: z.enum(LISTING_TYPES),
  price: z.number(),
  areaM2: z.number(),
  floor: z.number(),
  rooms: z.number(),
  bedrooms: z.number().nullable(),
  visitedAt: z.string(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  pros: z.string(),
  cons: z.string(),
  notes: z.string(),
  coverPhotoId: z.string().nullable(),
  status: z.enum(VISIT_STATUSES),
  listingUrl: z.string().nullable(),
  energyClass: z.enum(ENERGY_CLASSES).nullable(),
  monthlyCharges: z.number().nullable(),
  areChargesIncluded: z.boolean(),
  annualPropertyTax: z.number().nullable(),
  renovationCost: z.number().nullable(),
  checklist: z.record(z.string(), checklistStateSchema),
  textConflicts: z.array(
    z.object({
      id: z.string(),
      field: z.enum(VISIT_TEXT_FIELDS),
      text: z.string(),
      authorId: z.string().nullable(),
    }),
  ),
  updatedAt: z.number(),
}) satisfies z.ZodType<Visit>;

export const visitRatingsSchema = z.object({
  visitId: z.string(),
  userId: z.string(),
  stars: z.record(z.string(), z.number().nullable()),
  updatedAt: z.number(),
}) satisfies z.ZodType<VisitRatings>;

export const photoSchema = z.object({
  id: z.string(),
  searchId: z.string(),
  visitId: z.string(),
  createdBy: z.string().nullable(),
  remoteKey: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  takenAt: z.string(),
  updatedAt: z.number(),
}) satisfies z.ZodType<Photo>;

/** A `member` tombstone is a deleted account; its `recordId` is the user id. */
export const tombstoneSchema = z.object({
  recordType: z.enum(['criterion', 'visit', 'photo', 'member']),
  recordId: z.string(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const articleSchema = z.object({
  id: z.string(),
  locale: localeSchema,
  stage: z.enum(ARTICLE_STAGES),
  title: z.string(),
  bodyMarkdown: z.string(),
  publishedAt: z.string(),
}) satisfies z.ZodType<Article>;
