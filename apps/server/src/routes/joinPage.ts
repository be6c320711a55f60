import accepts from '@fastify/accepts';
import helmet from '@fastify/helmet';
import { invitationCodeSchema } from '@property-visit-notes/domain';
import { z } from 'zod';

import { renderJoinPage } from '../templates/joinPage';
import type { Routes } from './Routes';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"], frameAncestors: ["'none'"] },
};

export const addJoinPageRoutes: Routes = async (server, { storeUrls }) => {
  await server.register(accepts);
  await server.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });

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
