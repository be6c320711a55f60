import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../ApiError';
import { authenticateSession } from '../commands/authentication';
import type { CommandContext, SessionContext } from '../commands/CommandContext';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in a scope that was passed to `requireSession`. */
    caller: SessionContext;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** The OpenAPI security requirement of a route that needs a session token. */
export const SESSION_SECURITY = [{ sessionToken: [] }];

export function getSessionToken({ headers }: FastifyRequest): string {
  const sessionToken = headers.authorization?.match(BEARER_PATTERN)?.[1];
  if (!sessionToken) throw new ApiError('unauthorized', 'Authorization must hold a Bearer token');
  return sessionToken;
}

/** Makes each route that is later added to `scope` require a session token. */
export function requireSession(scope: FastifyInstance, context: CommandContext): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: SESSION_SECURITY };
  });
  // `preParsing` runs after the rate limiter, and before the body is read.
  scope.addHook('preParsing', async (request) => {
    request.caller = await authenticateSession(context, getSessionToken(request));
  });
}
