import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_PHOTO_BYTES } from '@property-visit-notes/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { MS_PER_MINUTE } from '../src/time';
import { buildImage, buildJpeg } from './support/factories';
import {
  createOwnedSearch,
  createPhoto,
  createSharedSearch,
  pullChanges,
  putFile,
  uploadPhoto,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';
import { TestClock } from './support/TestClock';

const clock = new TestClock();
const server = await startSuiteServer({ clock });
const jpeg = await buildJpeg();

async function downloadMetadata(url: string) {
  const response = await fetch(url);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('uploading', () => {
  test('another member downloads the photo and its thumbnail', async () => {
    const { owner, member, photo } = await createSharedSearch(server);
    await uploadPhoto(owner, photo, await buildJpeg({ width: 2048, height: 1024 }));

    const { url, thumbnailUrl } = await member.post(`${photo.path}/download-url`);

    expect(await downloadMetadata(url)).toMatchObject({ format: 'jpeg', width: 2048 });
    expect(await downloadMetadata(thumbnailUrl)).toMatchObject({ width: 720, height: 360 });
  });

  test('stores no EXIF data in either file', async () => {
    const { owner, search, photo } = await createOwnedSearch(server);
    const exif = { IFD0: { Make: 'PhoneMaker' }, IFD3: { GPSLatitude: '45/1 45/1 0/1' } };
    const upload = await buildImage().withExif(exif).jpeg().toBuffer();
    expect(upload.includes('Exif')).toBe(true);

    await uploadPhoto(owner, photo, upload);

    const keys = await server.listPhotoKeys(search.id);
    const files = await Promise.all(keys.map((key) => readFile(join(server.photoDirectory, key))));
    expect(files.map((file) => file.includes('Exif'))).toEqual([false, false]);
  });

  test('applies the EXIF orientation to the pixels', async () => {
    const { owner, photo } = await createOwnedSearch(server);
    const rotatedImage = buildImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 });

    await uploadPhoto(owner, photo, await rotatedImage.jpeg().toBuffer());

    const { url } = await owner.post(`${photo.path}/download-url`);
    expect(await downloadMetadata(url)).toMatchObject({ width: 48, height: 64 });
  });

  test('a second upload succeeds and keeps the first file', async () => {
    const { owner, photo } = await createOwnedSearch(server);
    await uploadPhoto(owner, photo, await buildJpeg({ width: 10, height: 10 }));

    const response = await uploadPhoto(owner, photo, await buildJpeg({ width: 20, height: 20 }));

    const { url } = await owner.post(`${photo.path}/download-url`);
    expect(response.status).toBe(204);
    expect(await downloadMetadata(url)).toMatchObject({ width: 10 });
  });

  test('a second upload leaves syncTimestamp unchanged', async () => {
    const { owner, search, photo } = await createOwnedSearch(server);
    await uploadPhoto(owner, photo);
    const { syncTimestamp } = await pullChanges(owner, search);

    await uploadPhoto(owner, photo);

    expect(await pullChanges(owner, search)).toMatchObject({ syncTimestamp });
  });

  test.each([
    { name: 'an empty body', buildBody: async () => Buffer.alloc(0) },
    { name: 'a PNG', buildBody: () => buildImage().png().toBuffer() },
    { name: 'an SVG', buildBody: async () => Buffer.from('<svg width="9" height="9"/>') },
    { name: 'a JPEG signature alone', buildBody: async () => jpeg.subarray(0, 3) },
    { name: 'a truncated JPEG', buildBody: async () => jpeg.subarray(0, -10) },
    { name: 'a JPEG 2049 px high', buildBody: () => buildJpeg({ width: 8, height: 2049 }) },
  ])('rejects $name and stores nothing', async ({ buildBody }) => {
    const { owner, search, photo } = await createOwnedSearch(server);

    const response = await uploadPhoto(owner, photo, await buildBody());

    expect(await response.json()).toMatchObject({ code: 'validation_failed' });
    expect(await server.listPhotoKeys(search.id)).toEqual([]);
  });

  test.each([
    { byteCount: MAX_PHOTO_BYTES, expectedStatus: 204 },
    { byteCount: MAX_PHOTO_BYTES + 1, expectedStatus: 413 },
  ])('returns $expectedStatus for $byteCount bytes', async ({ byteCount, expectedStatus }) => {
    const { owner, photo } = await createOwnedSearch(server);

    const response = await uploadPhoto(owner, photo, Buffer.concat([jpeg], byteCount));

    expect(response.status).toBe(expectedStatus);
  });
});

describe('signed URLs', () => {
  /** Returns the URLs of a photo that the member created and uploaded. */
  async function createSignedUrls() {
    const { owner, member, search, visit } = await createSharedSearch(server);
    const photo = await createPhoto(member, search, visit, { id: 'photo' });
    await uploadPhoto(member, photo);
    const { url: uploadUrl } = await member.post(`${photo.path}/upload-url`);
    const { url: downloadUrl } = await member.post(`${photo.path}/download-url`);

    async function getStatuses() {
      const responses = [await putFile(uploadUrl, jpeg), await fetch(downloadUrl)];
      return responses.map(({ status }) => status);
    }
    return { owner, member, search, downloadUrl, getStatuses };
  }

  test.each([
    { ageMs: 10 * MS_PER_MINUTE - 1, expectedStatuses: [204, 200] },
    { ageMs: 10 * MS_PER_MINUTE, expectedStatuses: [410, 410] },
  ])('return $expectedStatuses after $ageMs ms', async ({ ageMs, expectedStatuses }) => {
    const { getStatuses } = await createSignedUrls();

    clock.advanceMs(ageMs);

    expect(await getStatuses()).toEqual(expectedStatuses);
  });

  test('stop working when their user is revoked', async () => {
    const { owner, member, search, getStatuses } = await createSignedUrls();

    await owner.delete(`${search.path}/members/${member.id}`);

    expect(await getStatuses()).toEqual([403, 403]);
  });

  test('a download URL does not accept an upload', async () => {
    const { downloadUrl } = await createSignedUrls();

    expect(await putFile(downloadUrl, jpeg)).toMatchObject({ status: 401 });
  });

  test.each([
    [/files\/./, 'files/x'],
    ['/photo/', '/other/'],
    ['/full?', '/thumbnail?'],
    [/userId=./, 'userId=x'],
    ['expiresAt=', 'expiresAt=9'],
    ['signature=', 'signature=x'],
    [/\?.*/, ''],
  ])('rejects a URL in which %s is replaced with "%s"', async (pattern, replacement) => {
    const { downloadUrl } = await createSignedUrls();

    expect(await fetch(downloadUrl.replace(pattern, replacement))).toMatchObject({ status: 401 });
  });

  test('a photo that is not uploaded has no download URL', async () => {
    const { owner, photo } = await createOwnedSearch(server);

    await expect(owner.post(`${photo.path}/download-url`)).rejects.toMatchObject({ status: 404 });
  });
});
