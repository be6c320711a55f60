import accepts from '@fastify/accepts';
import { invitationCodeSchema } from '@property-visit-notes/domain';
import { z } from 'zod';

import { renderJoinPage } from '../templates/joinPage';
import type { Routes } from './Routes';

export const joinPageRoutes: Routes = async (server, { storeUrls }) => {
  await server.register(accepts);

  // The page never reads the database, so it cannot be used to test whether a code exists.
  server.get('/join/:code', {
    schema: { params: z.object({ code: z.string() }) },
    handler: async (request, reply) => {
      const locale = request.languages(['en', 'fr']) === 'fr' ? 'fr' : 'en';
      const code = invitationCodeSchema.safeParse(request.params.code).data ?? null;
      return reply
        .code(code === null ? 404 : 200)
        .type('text/html; charset=utf-8')
        .send(renderJoinPage(locale, code, storeUrls));
    },
  });
};
