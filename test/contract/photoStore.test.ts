import { MAX_PHOTOS_PER_VISIT } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { SAMPLE_JPEG } from '../../apps/mobile/test/fakes/InMemoryPhotoFiles';
import {
  buildPhotoCreation,
  buildRefusal,
  createSearch,
  createSharedSearch,
  getValue,
  pullChanges,
  signIn,
  SUCCESS,
} from './support/actions';
import { type Backend, describeContract, type Phone } from './support/describeContract';

const JPEG_SIGNATURE = SAMPLE_JPEG.subarray(0, 3);

async function createPhotoRecord(backend: Backend) {
  const { owner, member, searchId } = await createSharedSearch(backend);
  const photo = await getValue(owner.syncClient.createPhoto(searchId, buildPhotoCreation('photo')));
  const uploadFile = ({ photoFiles, photoStore }: Phone) => {
    photoFiles.contentsByPath.set('source.jpg', SAMPLE_JPEG);
    return photoStore.uploadPhoto(photo, 'source.jpg');
  };
  return { owner, member, searchId, photo, uploadFile };
}

await describeContract('PhotoStore', (backend) => {
  test('sends the storage key to the members after the upload', async () => {
    const { owner, member, searchId, uploadFile } = await createPhotoRecord(backend);
    const { syncTimestamp } = await pullChanges(member, searchId);

    await getValue(uploadFile(owner));

    const { photos } = await pullChanges(member, searchId, syncTimestamp);
    expect(photos).toMatchObject([{ remoteKey: `searches/${searchId}/visits/visit/photo.jpg` }]);
  });

  test.each(['thumbnail', 'full'] as const)('gives a member the %s JPEG', async (size) => {
    const { owner, member, photo, uploadFile } = await createPhotoRecord(backend);
    await getValue(uploadFile(owner));

    await getValue(member.photoStore.downloadPhoto(photo, size, 'copy.jpg'));

    expect(member.photoFiles.contentsByPath.get('copy.jpg')?.subarray(0, 3)).toEqual(
      JPEG_SIGNATURE,
    );
  });

  test('accepts a repeated upload', async () => {
    const { owner, uploadFile } = await createPhotoRecord(backend);
    await getValue(uploadFile(owner));

    expect(await uploadFile(owner)).toEqual(SUCCESS);
  });

  test('reports a missing source file as unreachable', async () => {
    const { owner, photo } = await createPhotoRecord(backend);

    const result = await owner.photoStore.uploadPhoto(photo, 'missing.jpg');

    expect(result).toEqual({ ok: false, failure: { kind: 'unreachable' } });
  });

  test('refuses a member’s upload to the owner’s photo', async () => {
    const { member, uploadFile } = await createPhotoRecord(backend);

    expect(await uploadFile(member)).toEqual(buildRefusal('permission_denied'));
  });

  test('refuses the upload of a deleted photo', async () => {
    const { owner, searchId, photo, uploadFile } = await createPhotoRecord(backend);
    await getValue(owner.syncClient.deletePhoto(searchId, photo.id));

    expect(await uploadFile(owner)).toEqual(buildRefusal('record_deleted'));
  });

  test('refuses a download before the upload', async () => {
    const { member, photo } = await createPhotoRecord(backend);

    const result = await member.photoStore.downloadPhoto(photo, 'full', 'copy.jpg');

    expect(result).toEqual(buildRefusal('not_found'));
  });

  test('refuses a download to a user who is not a member', async () => {
    const { owner, photo, uploadFile } = await createPhotoRecord(backend);
    await getValue(uploadFile(owner));
    const { photoStore } = await signIn(backend);

    const result = await photoStore.downloadPhoto(photo, 'full', 'copy.jpg');

    expect(result).toEqual(buildRefusal('membership_required'));
  });

  test('refuses a photo above the visit’s limit', async () => {
    const { owner, searchId } = await createSearch(backend);
    const createPhoto = (index: number) =>
      owner.syncClient.createPhoto(searchId, buildPhotoCreation(`photo-${index}`));
    for (const index of range(MAX_PHOTOS_PER_VISIT)) await getValue(createPhoto(index));

    expect(await createPhoto(MAX_PHOTOS_PER_VISIT)).toEqual(buildRefusal('limit_exceeded'));
  });
});
