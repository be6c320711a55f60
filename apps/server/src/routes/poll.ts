import { searchListSchema } from '@property-visit-notes/protocol';

import { pollSearches } from '../commands/sync';
import { getSessionToken, SESSION_SECURITY } from './requireSession';
import type { Routes } from './Routes';

export const addPollRoutes: Routes = async (server, { context }) => {
  server.get('/searches', {
    schema: { security: SESSION_SECURITY, response: { 200: searchListSchema } },
    handler: (request) => pollSearches(context, getSessionToken(request)),
  });
};
