import {
  refreshRequestSchema,
  sessionRequestSchema,
  sessionSchema,
  signInCodeRequestSchema,
} from '@property-visit-notes/protocol';

import { refreshSession } from '../commands/sessions';
import { sendSignInCode, signIn } from '../commands/signIn';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

export const addSignInRoutes: Routes = async (server, { context, requestLimits }) => {
  const config = { rateLimit: { max: requestLimits.signInRequestsPerMinute } };

  server.post('/auth/codes', {
    config,
    schema: { body: signInCodeRequestSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ body }, reply) => {
      await sendSignInCode(context, body.email, body.locale);
      reply.code(204);
    },
  });

  server.post('/auth/sessions', {
    config,
    schema: { body: sessionRequestSchema, response: { 200: sessionSchema } },
    handler: ({ body }) => signIn(context, body.email, body.code),
  });

  server.post('/auth/refresh', {
    schema: { body: refreshRequestSchema, response: { 200: sessionSchema } },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });
};
