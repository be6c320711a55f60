import { delay } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';

import { SAMPLE_JPEG } from '../../fakes/InMemoryPhotoFiles';
import {
  API_URL,
  buildEmptyResponse,
  buildErrorResponse,
  buildHtmlResponse,
  createStubbedServices,
  dropConnection,
  type RequestHandler,
  stallConnection,
  UNREACHABLE,
} from './createStubbedServices';

const PHOTO = { searchId: 'lyon', id: 'kitchen' };
const SUCCESS = { ok: true, value: undefined };

/** Signs the URLs `/files/1`, `/files/2`… and passes their requests to `handleTransfer`. */
async function createPhotoServices(handleTransfer: RequestHandler) {
  let urlCount = 0;
  const services = await createStubbedServices((request) => {
    if (request.path.startsWith('/files/')) return handleTransfer(request);
    urlCount += 1;
    const url = `${API_URL}/files/${urlCount}`;
    return Response.json({ url, thumbnailUrl: `${url}/thumbnail` });
  });
  services.photoFiles.contentsByPath.set('source.jpg', SAMPLE_JPEG);
  return services;
}

afterEach(() => void vi.useRealTimers());

test('requests another upload URL when the first has expired', async () => {
  const { photoStore } = await createPhotoServices(({ path }) =>
    path === '/files/1' ? buildErrorResponse('url_expired') : buildEmptyResponse(),
  );

  expect(await photoStore.uploadPhoto(PHOTO, 'source.jpg')).toEqual(SUCCESS);
});

test('requests another download URL when the first has expired', async () => {
  const { photoStore, photoFiles } = await createPhotoServices(({ path }) =>
    path === '/files/1' ? buildErrorResponse('url_expired') : new Response(SAMPLE_JPEG),
  );

  await photoStore.downloadPhoto(PHOTO, 'full', 'copy.jpg');

  expect(photoFiles.contentsByPath.get('copy.jpg')).toEqual(SAMPLE_JPEG);
});

test('downloads a thumbnail from its own URL', async () => {
  const { photoStore, requests } = await createPhotoServices(() => new Response(SAMPLE_JPEG));

  await photoStore.downloadPhoto(PHOTO, 'thumbnail', 'copy.jpg');

  expect(requests.at(-1)?.path).toBe('/files/1/thumbnail');
});

test('reports a download that keeps failing as unreachable', async () => {
  const { photoStore } = await createPhotoServices(dropConnection);

  expect(await photoStore.downloadPhoto(PHOTO, 'full', 'copy.jpg')).toEqual(UNREACHABLE);
});

test.each([
  ['a captive portal’s 200', () => buildHtmlResponse(200)],
  ['a proxy’s 413', () => buildHtmlResponse(413)],
  ['only expired URLs', () => buildErrorResponse('url_expired')],
  ['a dropped connection', dropConnection],
])('reports an upload that gets %s as unreachable', async (_title, handleTransfer) => {
  const { photoStore } = await createPhotoServices(handleTransfer);

  expect(await photoStore.uploadPhoto(PHOTO, 'source.jpg')).toEqual(UNREACHABLE);
});

test('reports the API’s refusal of an upload', async () => {
  const { photoStore } = await createPhotoServices(() => buildErrorResponse('payload_too_large'));

  const result = await photoStore.uploadPhoto(PHOTO, 'source.jpg');

  expect(result).toMatchObject({ failure: { kind: 'refused', code: 'payload_too_large' } });
});

test.each([
  [
    'completes an upload that takes 3 minutes',
    () => delay(180_000).then(buildEmptyResponse),
    SUCCESS,
  ],
  ['times out an upload that never ends', stallConnection, UNREACHABLE],
])('%s', async (_title, handleTransfer, expected) => {
  vi.useFakeTimers();
  const { photoStore } = await createPhotoServices(handleTransfer);

  const result = photoStore.uploadPhoto(PHOTO, 'source.jpg');
  await vi.runAllTimersAsync();

  expect(await result).toEqual(expected);
});
