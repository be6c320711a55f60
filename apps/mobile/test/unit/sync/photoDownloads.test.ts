import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { UNREACHABLE } from '../../../dev/fakes/FakeConnection';
import { openStores } from '../../../src/stores/openStores';
import { buildVisitFields } from '../../support/factories';
import {
  createSyncedSearch,
  delayNextResponse,
  joinAsRelative,
  startScheduling,
} from './createSyncedSearch';

/** Returns the phone of a relative who has the thumbnail of the owner's one photo. */
async function createRelativeWithThumbnail() {
  const owner = await createSyncedSearch();
  await owner.addPhoto();
  await owner.sync.sendUnsentData();
  const relative = await joinAsRelative(owner);
  await relative.sync.photos.transferPhotos();
  return { ...relative, owner, getPhoto: () => relative.search.photos.all[0] };
}

test('a sync downloads the thumbnail and not the full photo', async () => {
  const { services, getPhoto } = await createRelativeWithThumbnail();

  expect(getPhoto().localUri).toBeNull();
  expect(await services.photoFiles.listPaths()).toEqual([getPhoto().thumbnailUri]);
});

test('downloads the covers before the other thumbnails', async () => {
  const owner = await createSyncedSearch();
  const relative = await joinAsRelative(owner);
  const { visits, photos } = owner.search;
  const olderVisitId = visits.createVisit(buildVisitFields({ visitedAt: '2026-12-01T10:00:00Z' }));
  for (const visitId of [owner.visitId, owner.visitId, olderVisitId, olderVisitId]) {
    await owner.addPhoto(visitId);
  }
  const [firstId, chosenCoverId, olderCoverId, lastId] = photos.all.map(({ id }) => id);
  visits.updateVisit(owner.visitId, { coverPhotoId: chosenCoverId });
  await owner.sync.sendUnsentData();

  await relative.sync.syncNow();
  await relative.sync.photos.transferPhotos();

  expect(await relative.services.photoFiles.listPaths()).toEqual(
    [chosenCoverId, olderCoverId, firstId, lastId].map((id) => expect.stringContaining(id)),
  );
});

test('a thumbnail that fails does not hold back the next one', async () => {
  const { owner, services, sync, search } = await createRelativeWithThumbnail();
  onTestFinished(() => sync.abortSession());
  await owner.addPhoto();
  await owner.addPhoto();
  await owner.sync.sendUnsentData();
  vi.spyOn(services.photoStore, 'downloadPhoto').mockResolvedValueOnce(UNREACHABLE);

  await sync.syncNow();
  await sync.photos.transferPhotos();

  expect(search.photos.all.map((photo) => photo.thumbnailUri !== null)).toEqual([
    true,
    false,
    true,
  ]);
});

test('a sync stops downloading thumbnails after three failures', async () => {
  const relative = await createRelativeWithThumbnail();
  const { owner, services } = relative;
  await Promise.all(range(5).map(() => owner.addPhoto()));
  await owner.sync.sendUnsentData();
  const downloadPhoto = vi
    .spyOn(services.photoStore, 'downloadPhoto')
    .mockResolvedValue(UNREACHABLE);

  await startScheduling(relative);

  expect(downloadPhoto).toHaveBeenCalledTimes(3);
});

test('keeps the full photo and the thumbnail at the next launch', async () => {
  const { services, sync, getPhoto } = await createRelativeWithThumbnail();

  await sync.photos.downloadFullPhoto(getPhoto());
  await openStores(services);

  const { thumbnailUri, localUri } = getPhoto();
  expect(await services.photoFiles.listPaths()).toEqual([thumbnailUri, localUri]);
});

test('downloads a photo again after a restore of the database without the files', async () => {
  const { services, sync, getPhoto } = await createRelativeWithThumbnail();
  await sync.photos.downloadFullPhoto(getPhoto());
  const expectedPaths = await services.photoFiles.listPaths();
  services.photoFiles.contentsByPath.clear();

  const stores = await openStores(services);
  await stores.sync.photos.transferPhotos();
  await stores.sync.photos.downloadFullPhoto(stores.notebook.searches[0].photos.all[0]);

  expect(await services.photoFiles.listPaths()).toEqual(expectedPaths);
});

test('two views of one photo share a download', async () => {
  const { services, sync, getPhoto } = await createRelativeWithThumbnail();
  const downloadPhoto = vi.spyOn(services.photoStore, 'downloadPhoto');

  await Promise.all([getPhoto(), getPhoto()].map((photo) => sync.photos.downloadFullPhoto(photo)));

  expect(downloadPhoto).toHaveBeenCalledOnce();
});

test('a full photo that failed to download is tried again at the next view', async () => {
  const { backend, sync, getPhoto } = await createRelativeWithThumbnail();
  backend.isReachable = false;
  expect(await sync.photos.downloadFullPhoto(getPhoto())).toBe(false);

  backend.isReachable = true;

  expect(await sync.photos.downloadFullPhoto(getPhoto())).toBe(true);
});

test('a download that ends after sign-out leaves no file', async () => {
  const { services, sync, account, getPhoto } = await createRelativeWithThumbnail();
  const deliverResponse = delayNextResponse(services.photoStore, 'downloadPhoto');
  const download = sync.photos.downloadFullPhoto(getPhoto());
  await expect.poll(() => services.photoFiles.listPaths()).toHaveLength(2);

  await account.forceSignOut();
  deliverResponse();
  await download;

  expect(await services.photoFiles.listPaths()).toEqual([]);
});
