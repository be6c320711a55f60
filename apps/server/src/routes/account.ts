import { profileUpdateSchema, userProfileSchema } from '@property-visit-notes/protocol';

import { deleteAccount } from '../commands/deleteAccount';
import { getProfile, updateProfile } from '../commands/profile';
import { deleteSession } from '../commands/sessions';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

export const addAccountRoutes: Routes = async (server) => {
  server.delete('/auth/session', {
    schema: { response: NO_CONTENT_RESPONSE },
    handler: async ({ caller }, reply) => {
      await deleteSession(caller);
      reply.code(204);
    },
  });

  server.get('/me', {
    schema: { response: { 200: userProfileSchema } },
    handler: ({ caller }) => getProfile(caller),
  });

  server.patch('/me', {
    schema: { body: profileUpdateSchema, response: { 200: userProfileSchema } },
    handler: ({ caller, body }) => updateProfile(caller, body),
  });

  server.delete('/me', {
    schema: { response: NO_CONTENT_RESPONSE },
    handler: async ({ caller }, reply) => {
      await deleteAccount(caller);
      reply.code(204);
    },
  });
};
