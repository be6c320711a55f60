import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@property-visit-notes/protocol';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves a description of the routes that are added after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', ({ schema }) => {
    if (schema?.response) schema.response = { ...schema.response, default: errorResponseSchema };
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Property Visit Notes API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/v1/openapi.json', async () => server.swagger());
}
