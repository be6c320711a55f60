import etag from '@fastify/etag';
import { localeSchema } from '@property-visit-notes/domain';
import { articleListSchema } from '@property-visit-notes/protocol';
import { z } from 'zod';

import { listArticles } from '../commands/articles';
import type { Routes } from './Routes';

const querystring = z.object({ locale: localeSchema });

export const addArticleRoutes: Routes = async (server, { context }) => {
  // Weak, because the same tag is sent with each content encoding.
  await server.register(etag, { weak: true });

  server.get('/articles', {
    schema: { querystring, response: { 200: articleListSchema } },
    handler: ({ query }) => listArticles(context, query.locale),
  });
};
