import { noop, range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { openStores } from '../../../src/stores/openStores';
import { buildDraft, buildVisitFields } from '../../support/factories';
import { openLocalSearch } from './openLocalSearch';

async function openVisitTarget() {
  const phone = await openLocalSearch();
  return { ...phone, target: { searchId: phone.searchId, visitId: phone.visitId, isDraft: false } };
}

async function openDraftWithPhoto() {
  const phone = await openLocalSearch();
  const { search, searchId, photoImporter } = phone;
  search.drafts.saveDraft(buildDraft());
  await photoImporter.addPhotos({ searchId, visitId: 'draft', isDraft: true }, 'camera');
  return { ...phone, draft: search.drafts.all[0] };
}

describe('importing', () => {
  test('an unreadable photo does not stop the others', async () => {
    const { services, photoImporter, target } = await openVisitTarget();
    services.photoPicker.galleryResult = { status: 'picked', uris: ['corrupt.jpg', 'valid.jpg'] };
    services.photoFiles.failuresBySourceUri.set('corrupt.jpg', 'unreadable');

    const result = await photoImporter.addPhotos(target, 'gallery');

    expect(result).toEqual({ status: 'picked', addedCount: 1, failures: ['unreadable'] });
  });

  test('a visit takes no more than 20 photos', async () => {
    const { services, photoImporter, target } = await openVisitTarget();
    services.photoPicker.galleryResult = { status: 'picked', uris: range(21).map(String) };

    const result = await photoImporter.addPhotos(target, 'gallery');

    expect(result).toEqual({ status: 'picked', addedCount: 20, failures: ['limitReached'] });
  });

  test('a photo picked while the app was destroyed is added at the next launch', async () => {
    const { services, photoImporter, target } = await openVisitTarget();
    services.photoPicker.cameraResult = new Promise(() => undefined);
    void photoImporter.addPhotos(target, 'camera');
    services.photoPicker.pendingUris = ['file:///camera.jpg'];

    const stores = await openStores(services);
    await stores.photoImporter.recoverPendingPhotos();

    expect(stores.notebook.searches[0].photos.listPhotos(target.visitId)).toHaveLength(1);
  });
});

describe('files', () => {
  test.each([
    ['photo', (search, photo) => search.photos.deletePhoto(photo.visitId, photo.id)],
    ['visit', (search, photo) => search.visits.deleteVisit(photo.visitId)],
    ['search', (search) => search.deleteSearch()],
  ])('deleting a %s deletes the file', async (_recordType, deleteRecord) => {
    const { services, photoImporter, search, target } = await openVisitTarget();
    await photoImporter.addPhotos(target, 'camera');

    deleteRecord(search, search.photos.all[0]);

    expect(await services.photoFiles.listPaths()).toEqual([]);
  });

  test('discarding a draft deletes the file', async () => {
    const { services, search, draft } = await openDraftWithPhoto();

    search.drafts.discardDraft(draft.visitId);

    expect(await services.photoFiles.listPaths()).toEqual([]);
  });

  test('removing a photo from a draft deletes the file', async () => {
    const { services, search, draft } = await openDraftWithPhoto();

    search.drafts.saveDraft({ ...draft, addedPhotos: [] });

    expect(await services.photoFiles.listPaths()).toEqual([]);
  });

  test('submitting a draft keeps the file', async () => {
    const { services, search, draft } = await openDraftWithPhoto();

    search.drafts.submitDraft(draft, buildVisitFields());

    expect(await services.photoFiles.listPaths()).toEqual([search.photos.all[0].localUri]);
  });

  test('the stores open when the files cannot be listed', async () => {
    const { services, reopenSearch } = await openDraftWithPhoto();
    vi.spyOn(console, 'warn').mockImplementationOnce(noop);
    services.photoFiles.listPaths = () => Promise.reject(new Error('directory is unreadable'));

    expect((await reopenSearch()).drafts.all[0].addedPhotos).toHaveLength(1);
  });

  test('a launch deletes only the files that no photo or draft uses', async () => {
    const { services, draft, reopenSearch } = await openDraftWithPhoto();
    await services.photoFiles.importPhoto('file:///camera.jpg', 'orphan.jpg');

    await reopenSearch();

    expect(await services.photoFiles.listPaths()).toEqual([draft.addedPhotos[0].localUri]);
  });
});
