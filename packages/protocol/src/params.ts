// The path parameters of the routes under `/searches/:searchId`.
import { recordIdSchema } from '@property-visit-notes/domain';
import { z } from 'zod';

export const searchParamsSchema = z.object({ searchId: recordIdSchema });

export const criterionParamsSchema = searchParamsSchema.extend({ criterionId: recordIdSchema });
export type CriterionParams = z.infer<typeof criterionParamsSchema>;

export const visitParamsSchema = searchParamsSchema.extend({ visitId: recordIdSchema });
export type VisitParams = z.infer<typeof visitParamsSchema>;

export const textConflictParamsSchema = visitParamsSchema.extend({ conflictId: recordIdSchema });
export type TextConflictParams = z.infer<typeof textConflictParamsSchema>;

export const photoParamsSchema = searchParamsSchema.extend({ photoId: recordIdSchema });
export type PhotoParams = z.infer<typeof photoParamsSchema>;

export const invitationParamsSchema = searchParamsSchema.extend({ invitationId: recordIdSchema });
export type InvitationParams = z.infer<typeof invitationParamsSchema>;

export const memberParamsSchema = searchParamsSchema.extend({ userId: recordIdSchema });
export type MemberParams = z.infer<typeof memberParamsSchema>;
