import type { FastifyInstance } from 'fastify';

import { addAccountRoutes } from './account';
import { addArticleRoutes } from './articles';
import { addCriterionRoutes } from './criteria';
import { addHealthRoutes } from './health';
import { addJoinPageRoutes } from './joinPage';
import { registerOpenApi } from './openApi';
import { addPhotoFileRoutes } from './photoFiles';
import { addPhotoRoutes } from './photos';
import { addPollRoutes } from './poll';
import { requireSession } from './requireSession';
import type { RouteOptions } from './Routes';
import { addSearchRoutes } from './searches';
import { addSharingRoutes } from './sharing';
import { addSignInRoutes } from './signIn';
import { addVisitRoutes } from './visits';

const UNVERSIONED_ROUTES = [addHealthRoutes, addJoinPageRoutes];
const PUBLIC_ROUTES = [addSignInRoutes, addArticleRoutes];
const SELF_AUTHENTICATING_ROUTES = [addPollRoutes, addPhotoFileRoutes];
const SESSION_ROUTES = [
  addAccountRoutes,
  addSearchRoutes,
  addCriterionRoutes,
  addVisitRoutes,
  addPhotoRoutes,
  addSharingRoutes,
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
