import {
  remoteChangesSchema,
  searchCreationSchema,
  searchParamsSchema,
  searchPatchSchema,
  searchSchema,
} from '@property-visit-notes/protocol';
import { z } from 'zod';

import { createSearch, deleteSearch, getSearch, updateSearch } from '../commands/searches';
import { getChanges } from '../commands/sync';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

export const addSearchRoutes: Routes = async (server) => {
  server.post('/searches', {
    schema: { body: searchCreationSchema, response: { 200: searchSchema } },
    handler: ({ caller, body }) => createSearch(caller, body),
  });

  server.get('/searches/:searchId', {
    schema: { params: searchParamsSchema, response: { 200: searchSchema } },
    handler: ({ caller, params }) => getSearch(caller, params.searchId),
  });

  server.patch('/searches/:searchId', {
    schema: {
      params: searchParamsSchema,
      body: searchPatchSchema,
      response: { 200: searchSchema },
    },
    handler: ({ caller, params, body }) => updateSearch(caller, params.searchId, body.changes),
  });

  server.delete('/searches/:searchId', {
    schema: { params: searchParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ caller, params }, reply) => {
      await deleteSearch(caller, params.searchId);
      reply.code(204);
    },
  });

  server.get('/searches/:searchId/changes', {
    schema: {
      params: searchParamsSchema,
      querystring: z.object({ since: z.coerce.number().int().nonnegative().default(0) }),
      response: { 200: remoteChangesSchema },
    },
    handler: ({ caller, params, query }) => getChanges(caller, params.searchId, query.since),
  });
};
