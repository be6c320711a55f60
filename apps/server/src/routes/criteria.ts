import {
  criterionCreationSchema,
  criterionParamsSchema,
  criterionPatchSchema,
  criterionSchema,
  priorityPatchSchema,
  prioritySchema,
  searchParamsSchema,
} from '@property-visit-notes/protocol';

import {
  createCriterion,
  deleteCriterion,
  listCriteria,
  updateCriterion,
} from '../commands/criteria';
import { listPriorities, updatePriority } from '../commands/priorities';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

export const addCriterionRoutes: Routes = async (server) => {
  server.get('/searches/:searchId/criteria', {
    schema: { params: searchParamsSchema, response: { 200: criterionSchema.array() } },
    handler: ({ caller, params }) => listCriteria(caller, params.searchId),
  });

  server.post('/searches/:searchId/criteria', {
    schema: {
      params: searchParamsSchema,
      body: criterionCreationSchema,
      response: { 200: criterionSchema },
    },
    handler: ({ caller, params, body }) => createCriterion(caller, params.searchId, body),
  });

  server.patch('/searches/:searchId/criteria/:criterionId', {
    schema: {
      params: criterionParamsSchema,
      body: criterionPatchSchema,
      response: { 200: criterionSchema },
    },
    handler: ({ caller, params, body }) => updateCriterion(caller, params, body.changes),
  });

  server.delete('/searches/:searchId/criteria/:criterionId', {
    schema: { params: criterionParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ caller, params }, reply) => {
      await deleteCriterion(caller, params);
      reply.code(204);
    },
  });

  server.get('/searches/:searchId/priorities', {
    schema: { params: searchParamsSchema, response: { 200: prioritySchema.array() } },
    handler: ({ caller, params }) => listPriorities(caller, params.searchId),
  });

  server.patch('/searches/:searchId/priorities/:criterionId', {
    schema: {
      params: criterionParamsSchema,
      body: priorityPatchSchema,
      response: { 200: prioritySchema },
    },
    handler: ({ caller, params, body }) => updatePriority(caller, params, body.changes),
  });
};
