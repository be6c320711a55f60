import { noop } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { UNREACHABLE } from '../../../dev/fakes/FakeConnection';
import { openStores } from '../../../src/stores/openStores';
import { createSyncedSearch, delayNextResponse, startScheduling } from './createSyncedSearch';

const TEN_MINUTES_MS = 600_000;

async function createPhoneWithPhoto() {
  const phone = await createSyncedSearch();
  await startScheduling(phone);
  await phone.addPhoto();
  return { ...phone, getPhoto: () => phone.search.photos.all[0] };
}

async function createPhoneWithStalledUpload() {
  const phone = await createPhoneWithPhoto();
  vi.spyOn(phone.services.photoStore, 'uploadPhoto').mockReturnValueOnce(
    Promise.withResolvers().promise,
  );
  await vi.advanceTimersByTimeAsync(1000);
  return phone;
}

/** Fails every upload although the API answers, and records when each one was attempted. */
function failUploads({ services }) {
  const attemptTimesMs: number[] = [];
  const uploadPhoto = vi.spyOn(services.photoStore, 'uploadPhoto').mockImplementation(async () => {
    attemptTimesMs.push(Date.now());
    return UNREACHABLE;
  });
  return { attemptTimesMs, restoreUploads: () => uploadPhoto.mockRestore() };
}

test('retries a failed upload 5 times with a doubling delay, then marks it failed', async () => {
  const phone = await createPhoneWithPhoto();
  const { attemptTimesMs } = failUploads(phone);

  await vi.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]);
  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000]);
  expect(phone.getPhoto().uploadState).toBe('failed');
});

test('a manual retry uploads a failed photo', async () => {
  const phone = await createPhoneWithPhoto();
  const { restoreUploads } = failUploads(phone);
  await vi.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  restoreUploads();

  phone.sync.photos.retryUpload(phone.getPhoto());
  await vi.advanceTimersByTimeAsync(0);

  expect(phone.getPhoto().uploadState).toBe('done');
});

test('time offline spends no retry', async () => {
  const { services, getPhoto } = await createPhoneWithPhoto();

  services.deviceStatus.setOnline(false);
  await vi.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(getPhoto()).toMatchObject({ uploadState: 'queued', failedUploadCount: 0 });
});

test('losing the signal during an upload spends no retry', async () => {
  const { services, backend, getPhoto } = await createPhoneWithPhoto();
  vi.spyOn(services.photoStore, 'uploadPhoto').mockImplementationOnce(async () => {
    backend.isReachable = false;
    return UNREACHABLE;
  });

  await vi.advanceTimersByTimeAsync(TEN_MINUTES_MS);

  expect(getPhoto()).toMatchObject({ uploadState: 'queued', failedUploadCount: 0 });
});

test('a photo whose file is missing does not hold back the next one', async () => {
  const { services, search, addPhoto, getPhoto } = await createPhoneWithPhoto();
  await addPhoto();
  await services.photoFiles.deleteFile(getPhoto().localUri);

  await vi.advanceTimersByTimeAsync(1000);

  expect(search.photos.all.map(({ uploadState }) => uploadState)).toEqual(['queued', 'done']);
});

test('an upload interrupted by a kill resumes at the next launch', async () => {
  const { services, searchId, getPhoto } = await createPhoneWithStalledUpload();
  expect(getPhoto().uploadState).toBe('uploading');

  const { sync, notebook } = await openStores(services);
  const { photos } = notebook.getSearch(searchId);
  expect(photos.all[0].uploadState).toBe('queued');
  await sync.sendUnsentData();

  expect(photos.all[0].uploadState).toBe('done');
});

test('the stores open on a full disk after an interrupted upload', async () => {
  const { services } = await createPhoneWithStalledUpload();
  vi.spyOn(console, 'warn').mockImplementationOnce(noop);
  services.sqliteExecutor.isDiskFull = true;

  expect((await openStores(services)).notebook.searches).toHaveLength(1);
});

test('a slow upload does not delay a sync', async () => {
  const { search, visitId, getPhoto, getServerRecords } = await createPhoneWithStalledUpload();

  search.visits.updateVisit(visitId, { price: 230_000 });
  await vi.advanceTimersByTimeAsync(1000);

  expect(getPhoto().uploadState).toBe('uploading');
  expect(getServerRecords().visits[0].price).toBe(230_000);
});

test('a photo deleted during its upload stays deleted', async () => {
  const { services, search, visitId, getPhoto, getServerRecords } = await createPhoneWithPhoto();
  const deliverResponse = delayNextResponse(services.photoStore, 'uploadPhoto');
  await vi.advanceTimersByTimeAsync(1000);

  search.photos.deletePhoto(visitId, getPhoto().id);
  deliverResponse();
  await vi.advanceTimersByTimeAsync(1000);

  expect(search.photos.all).toEqual([]);
  expect(getServerRecords().photos).toEqual([]);
});
