import {
  downloadUrlsSchema,
  photoCreationSchema,
  photoParamsSchema,
  photoPatchSchema,
  photoSchema,
  searchParamsSchema,
  uploadUrlSchema,
} from '@property-visit-notes/protocol';

import { authorizeDownload, authorizeUpload } from '../commands/photoFiles';
import { createPhoto, deletePhoto, listPhotos, updatePhoto } from '../commands/photos';
import { createSignedPath } from './photoFiles';
import { NO_CONTENT_RESPONSE, type Routes } from './Routes';

export const addPhotoRoutes: Routes = async (server, { getPublicUrl }) => {
  server.get('/searches/:searchId/photos', {
    schema: { params: searchParamsSchema, response: { 200: photoSchema.array() } },
    handler: ({ caller, params }) => listPhotos(caller, params.searchId),
  });

  server.post('/searches/:searchId/photos', {
    schema: {
      params: searchParamsSchema,
      body: photoCreationSchema,
      response: { 200: photoSchema },
    },
    handler: ({ caller, params, body }) => createPhoto(caller, params.searchId, body),
  });

  server.patch('/searches/:searchId/photos/:photoId', {
    schema: { params: photoParamsSchema, body: photoPatchSchema, response: { 200: photoSchema } },
    handler: ({ caller, params, body }) => updatePhoto(caller, params, body.changes),
  });

  server.delete('/searches/:searchId/photos/:photoId', {
    schema: { params: photoParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ caller, params }, reply) => {
      await deletePhoto(caller, params);
      reply.code(204);
    },
  });

  server.post('/searches/:searchId/photos/:photoId/upload-url', {
    schema: {
      operationId: 'uploadPhoto',
      params: photoParamsSchema,
      response: { 200: uploadUrlSchema },
    },
    handler: async (request) => {
      const { caller, params } = request;
      await authorizeUpload(caller, params);
      const path = createSignedPath(caller, { ...params, method: 'PUT', size: 'full' });
      return { url: getPublicUrl(request) + path };
    },
  });

  server.post('/searches/:searchId/photos/:photoId/download-url', {
    schema: {
      operationId: 'downloadPhoto',
      params: photoParamsSchema,
      response: { 200: downloadUrlsSchema },
    },
    handler: async (request) => {
      const { caller, params } = request;
      await authorizeDownload(caller, params);
      const path = createSignedPath(caller, { ...params, method: 'GET', size: 'full' });
      const thumbnailPath = createSignedPath(caller, {
        ...params,
        method: 'GET',
        size: 'thumbnail',
      });
      const publicUrl = getPublicUrl(request);
      return { url: publicUrl + path, thumbnailUrl: publicUrl + thumbnailPath };
    },
  });
};
