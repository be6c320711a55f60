import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  membership_required: 403,
  not_found: 404,
  invitation_not_found: 404,
  permission_denied: 409,
  limit_exceeded: 409,
  record_deleted: 410,
  invitation_expired: 410,
  invitation_used: 410,
  invitation_revoked: 410,
  url_expired: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
