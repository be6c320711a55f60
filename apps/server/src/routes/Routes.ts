import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { CommandContext } from '../commands/CommandContext';
import type { StoreUrls } from '../templates/joinPage';

/** Per client address and server process. */
export interface RequestLimits {
  requestsPerMinute: number;
  /** Applies separately to requesting a sign-in code and to verifying one. */
  signInRequestsPerMinute: number;
}

export interface RouteOptions {
  context: CommandContext;
  /** Returns the base of signed URLs and invitation links, without a trailing slash. */
  getPublicUrl: (request: FastifyRequest) => string;
  storeUrls: StoreUrls;
  requestLimits: RequestLimits;
}

/** A response schema also strips the columns of a returned row that it does not name. */
export type Routes = FastifyPluginAsyncZod<RouteOptions>;

export const NO_CONTENT_RESPONSE = { 204: z.undefined() };
