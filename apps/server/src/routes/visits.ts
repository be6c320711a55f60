import {
  checklistPatchSchema,
  ratingsPatchSchema,
  searchParamsSchema,
  textConflictParamsSchema,
  visitCreationSchema,
  visitParamsSchema,
  visitPatchSchema,
  visitRatingsSchema,
  visitSchema,
} from '@property-visit-notes/protocol';

import { listRatings, updateRatings } from '../commands/ratings';
import {
  createVisit,
  deleteVisit,
  dismissTextConflict,
  listVisits,
  updateChecklist,
  updateVisit,
} from '../commands/visits';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

export const addVisitRoutes: Routes = async (server) => {
  server.get('/searches/:searchId/visits', {
    schema: { params: searchParamsSchema, response: { 200: visitSchema.array() } },
    handler: ({ caller, params }) => listVisits(caller, params.searchId),
  });

  server.post('/searches/:searchId/visits', {
    schema: {
      params: searchParamsSchema,
      body: visitCreationSchema,
      response: { 200: visitSchema },
    },
    handler: ({ caller, params, body }) => createVisit(caller, params.searchId, body),
  });

  server.patch('/searches/:searchId/visits/:visitId', {
    schema: { params: visitParamsSchema, body: visitPatchSchema, response: { 200: visitSchema } },
    handler: ({ caller, params, body }) => updateVisit(caller, params, body.changes),
  });

  server.delete('/searches/:searchId/visits/:visitId', {
    schema: { params: visitParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ caller, params }, reply) => {
      await deleteVisit(caller, params);
      reply.code(204);
    },
  });

  server.get('/searches/:searchId/visits/:visitId/ratings', {
    schema: { params: visitParamsSchema, response: { 200: visitRatingsSchema.array() } },
    handler: ({ caller, params }) => listRatings(caller, params),
  });

  server.patch('/searches/:searchId/visits/:visitId/ratings', {
    schema: {
      params: visitParamsSchema,
      body: ratingsPatchSchema,
      response: { 200: visitRatingsSchema },
    },
    handler: ({ caller, params, body }) => updateRatings(caller, params, body.changes),
  });

  server.patch('/searches/:searchId/visits/:visitId/checklist', {
    schema: {
      params: visitParamsSchema,
      body: checklistPatchSchema,
      response: { 200: visitSchema },
    },
    handler: ({ caller, params, body }) => updateChecklist(caller, params, body.changes),
  });

  server.delete('/searches/:searchId/visits/:visitId/text-conflicts/:conflictId', {
    schema: { params: textConflictParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ caller, params }, reply) => {
      await dismissTextConflict(caller, params);
      reply.code(204);
    },
  });
};
