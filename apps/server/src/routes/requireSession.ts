import type { FastifyInstance } from 'fastify';

import { ApiError } from '../ApiError';
import type { CommandContext, SessionContext } from '../commands/CommandContext';
import { authenticateSession } from '../commands/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in a scope that was passed to `requireSession`. */
    caller: SessionContext;
  }
}

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Makes each route that is later added to `scope` require a session token. */
export function requireSession(scope: FastifyInstance, context: CommandContext): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
  // `preParsing` runs after the rate limiter, and before the body is read.
  scope.addHook('preParsing', async (request) => {
    const sessionToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (!sessionToken) throw new ApiError('unauthorized', 'Authorization must hold a Bearer token');
    request.caller = await authenticateSession(context, sessionToken);
  });
}
