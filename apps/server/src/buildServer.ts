import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { MAX_JSON_BODY_BYTES } from '@property-visit-notes/protocol';
import { SEED_ARTICLES } from '@property-visit-notes/seed-articles';
import Fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { seedArticles } from './commands/articles';
import type { CommandContext } from './commands/CommandContext';
import { openDatabase } from './database/Database';
import { migrateDatabase } from './database/migrateDatabase';
import { prepareQueries } from './database/preparedQueries';
import { RequestLogController, serializeError } from './logging';
import { handleError, handleUnknownRoute } from './routes/handleError';
import { ignoreEmptyBody } from './routes/ignoreEmptyBody';
import { registerRoutes } from './routes/registerRoutes';
import type { RequestLimits, RouteOptions } from './routes/Routes';
import { scheduleCleanup } from './scheduleCleanup';
import type { Clock } from './services/Clock';
import type { FileStorage } from './services/FileStorage';
import type { Mailer } from './services/Mailer';
import type { StoreUrls } from './templates/joinPage';
import { MS_PER_HOUR, MS_PER_MINUTE } from './time';

/**
 * A phone that uploads a search sends its requests one after the other, and a household or a mobile
 * carrier shares one address, so only a flood reaches these.
 */
const DEFAULT_REQUEST_LIMITS: RequestLimits = {
  requestsPerMinute: 30_000,
  signInRequestsPerMinute: 30,
};
/** The host itself, or a proxy that forwards no address: a limit would apply to all users at once. */
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::ffff:127.0.0.1', '::1'];
/** Time to receive a request: enough for a photo on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;

const RESPONSE_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export interface ServerOptions {
  databaseUrl: string;
  clock: Clock;
  mailer: Mailer;
  fileStorage: FileStorage;
  signingSecret: string;
  getPublicUrl: RouteOptions['getPublicUrl'];
  storeUrls?: StoreUrls;
  /** The addresses whose `X-Forwarded-For` header gives the client's address. */
  trustedProxies?: string[];
  requestLimits?: RequestLimits;
  cleanupIntervalMs?: number;
  log?: Pick<FastifyLoggerOptions, 'level' | 'stream'>;
}

/** Migrates the database and returns a server that is not listening yet. */
export async function buildServer({
  databaseUrl,
  getPublicUrl,
  storeUrls = {},
  trustedProxies,
  requestLimits = DEFAULT_REQUEST_LIMITS,
  cleanupIntervalMs = MS_PER_HOUR,
  log,
  ...services
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { ...log, serializers: { err: serializeError } },
    logController: new RequestLogController(),
    trustProxy: trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  // Otherwise a connection that is busy at shutdown stays open for 72 s after its response.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });

  const database = openDatabase(databaseUrl, server.log);
  const context: CommandContext = {
    ...services,
    database,
    preparedQueries: prepareQueries(database),
    logger: server.log,
  };
  server.addHook('onClose', () => database.$client.end());
  await migrateDatabase(database);
  await seedArticles(context, SEED_ARTICLES);
  scheduleCleanup(server, context, cleanupIntervalMs);

  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await server.register(rateLimit, {
    max: requestLimits.requestsPerMinute,
    timeWindow: MS_PER_MINUTE,
    allowList: ({ ip }) => LOOPBACK_ADDRESSES.includes(ip),
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  server.addHook('onRequest', ignoreEmptyBody);
  await registerRoutes(server, { context, getPublicUrl, storeUrls, requestLimits });
  return server;
}
