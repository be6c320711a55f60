import { stringify } from 'node:querystring';

import { MAX_PHOTO_BYTES, recordIdSchema } from '@property-visit-notes/domain';
import { photoParamsSchema } from '@property-visit-notes/protocol';
import { z } from 'zod';

import { ApiError } from '../ApiError';
import type { UserContext } from '../commands/CommandContext';
import { readPhotoFile, storePhotoFile } from '../commands/photoFiles';
import { createPhotoGrant, type PhotoRequest, verifyPhotoGrant } from '../commands/photoGrants';
import { PHOTO_SIZES } from '../commands/storageKeys';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

const FILE_ROUTE = '/files/:searchId/:photoId/:size';

const urlSchemas = {
  params: photoParamsSchema.extend({ size: z.enum(PHOTO_SIZES) }),
  querystring: z.object({
    userId: recordIdSchema,
    expiresAt: z.coerce.number(),
    signature: z.string(),
  }),
};

export function createSignedPath(context: UserContext, request: PhotoRequest): string {
  const { searchId, photoId, size } = request;
  const query = stringify({ ...createPhotoGrant(context, request) });
  return `/v1/files/${searchId}/${photoId}/${size}?${query}`;
}

/** The targets of signed URLs. The signature replaces the session token. */
export const addPhotoFileRoutes: Routes = async (server, { context }) => {
  // The content decides whether a body is a JPEG, whatever its declared type.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  // Runs before schema validation, so that the body of an unsigned request is never buffered.
  server.addHook('preParsing', async (request) => {
    const params = urlSchemas.params.safeParse(request.params).data;
    const grant = urlSchemas.querystring.safeParse(request.query).data;
    if (!params || !grant) throw new ApiError('unauthorized', 'the URL is not a signed URL');
    verifyPhotoGrant(context, { ...params, method: request.method }, grant);
  });

  server.put(FILE_ROUTE, {
    bodyLimit: MAX_PHOTO_BYTES,
    schema: {
      ...urlSchemas,
      consumes: ['image/jpeg'],
      body: z.instanceof(Buffer),
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ params, query, body }, reply) => {
      await storePhotoFile({ ...context, userId: query.userId }, params, body);
      reply.code(204);
    },
  });

  server.get(FILE_ROUTE, {
    schema: urlSchemas,
    handler: async ({ params, query }, reply) => {
      const content = await readPhotoFile(
        { ...context, userId: query.userId },
        params,
        params.size,
      );
      return reply.type('image/jpeg').send(content);
    },
  });
};
