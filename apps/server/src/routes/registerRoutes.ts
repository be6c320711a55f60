import type { FastifyInstance } from 'fastify';

import { accountRoutes } from './account';
import { articleRoutes } from './articles';
import { criterionRoutes } from './criteria';
import { healthRoutes } from './health';
import { joinPageRoutes } from './joinPage';
import { registerOpenApi } from './openApi';
import { photoFileRoutes } from './photoFiles';
import { photoRoutes } from './photos';
import { pollRoutes } from './poll';
import { requireSession } from './requireSession';
import type { RouteOptions } from './Routes';
import { searchRoutes } from './searches';
import { sharingRoutes } from './sharing';
import { signInRoutes } from './signIn';
import { visitRoutes } from './visits';

const UNVERSIONED_ROUTES = [healthRoutes, joinPageRoutes];
const PUBLIC_ROUTES = [signInRoutes, articleRoutes];
const SELF_AUTHENTICATING_ROUTES = [pollRoutes, photoFileRoutes];
const SESSION_ROUTES = [
  accountRoutes,
  searchRoutes,
  criterionRoutes,
  visitRoutes,
  photoRoutes,
  sharingRoutes,
];

export async function registerRoutes(
  server: FastifyInstance,
  options: RouteOptions,
): Promise<void> {
  const versionedOptions = { ...options, prefix: '/v1' };

  await registerOpenApi(server);
  for (const routes of UNVERSIONED_ROUTES) await server.register(routes, options);
  for (const routes of [...PUBLIC_ROUTES, ...SELF_AUTHENTICATING_ROUTES]) {
    await server.register(routes, versionedOptions);
  }
  await server.register(async (scope) => {
    requireSession(scope, options.context);
    for (const routes of SESSION_ROUTES) await scope.register(routes, versionedOptions);
  });
}
