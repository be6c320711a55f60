import { HTTP_STATUS_BY_ERROR_CODE } from '@property-visit-notes/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';
import { isTransientDatabaseError } from '../database/errors';

/** A validation message names each invalid key, so its length follows that of the request. */
const MAX_MESSAGE_LENGTH = 500;

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable');
  }

  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode === 429) return new ApiError('rate_limited', message);
  if (statusCode < 500) return new ApiError('validation_failed', message);
  return new ApiError('internal_error', 'internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterSeconds } = toApiError(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `no route matches ${request.method} with this path`);
}
