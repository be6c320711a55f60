import { createVisitFormSchema } from '@property-visit-notes/domain';
import { describe, expect, test } from 'vitest';

import { createFamily, syncPhones } from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { startSyncServer } from './support/startSyncServer';
import type { SyncPhone } from './support/SyncPhone';

const server = await startSyncServer();

async function deleteVisit(phone: SyncPhone) {
  phone.search.visits.deleteVisit(phone.visit.id);
  await syncPhones(phone);
}

/** The owner has deleted the visit, and the member's phone does not know it yet. */
async function deleteVisitRemotely() {
  const family = await createFamily(server);
  await deleteVisit(family.owner);
  return family;
}

function submitRecoveredDraft({ search }: SyncPhone) {
  const [draft] = search.drafts.all;
  search.drafts.submitDraft(
    draft,
    createVisitFormSchema(server.clock.getTime()).parse(draft.values),
  );
}

describe('a visit deleted by another member', () => {
  test('is not brought back by an offline edit', async () => {
    const { owner, member, visitId, brightnessId } = await deleteVisitRemotely();

    member.editVisit({ notes: 'Damp cellar' });
    member.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
    await syncPhones(member, owner);

    expect(member.search.visits.all).toEqual([]);
    await expectConvergence(owner, member);
  });

  test.each([
    ['edit', (member) => member.editVisit({ notes: 'Damp cellar' })],
    ['draft', (member) => member.draftNotes('Damp cellar')],
  ])('leaves the text of an unsent %s in a draft, with a notice', async (_source, typeText) => {
    const { member, visitId } = await deleteVisitRemotely();

    typeText(member);
    await syncPhones(member);
    await member.launchApp();

    expect(member.search.drafts.all).toMatchObject([{ visitId, values: { notes: 'Damp cellar' } }]);
    expect(member.stores.sync.notices.all).toMatchObject([
      { kind: 'visitRemoved', addressLabel: 'Rue Bonnand', draftId: visitId },
    ]);
  });

  test.each([
    ['visit', false],
    ['draft', true],
  ])('leaves an unsent photo of its %s in a draft, with its file', async (_target, isDraft) => {
    const { member, searchId, visitId } = await deleteVisitRemotely();
    if (isDraft) member.draftNotes('');

    await member.stores.photoImporter.addPhotos({ searchId, visitId, isDraft }, 'camera');
    await syncPhones(member);
    await member.launchApp();

    const [photo] = member.search.drafts.all[0].addedPhotos;
    expect(await member.services.photoFiles.listPaths()).toEqual([photo.localUri]);
    await expectConvergence(member);
  });

  test('leaves the photo that was being taken in a draft', async () => {
    const { member } = await deleteVisitRemotely();
    const { photoPicker } = member.services;
    const { cameraResult } = photoPicker;
    photoPicker.cameraResult = syncPhones(member).then(() => cameraResult);

    await member.addPhoto();

    expect(member.search.drafts.all[0].addedPhotos).toHaveLength(1);
  });

  test('leaves neither a draft nor a notice when nothing was unsent', async () => {
    const { member } = await deleteVisitRemotely();

    await syncPhones(member);

    expect(member.search.drafts.all).toEqual([]);
    expect(member.stores.sync.notices.all).toEqual([]);
  });
});

describe('saving the recovered draft', () => {
  test('shares a new visit with the unsent facts, ratings and checklist', async () => {
    const { owner, member, visitId, brightnessId } = await deleteVisitRemotely();
    member.editVisit({ areaM2: 48.125 });
    member.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
    member.search.visits.setChecklistItem(visitId, 'damp', 'failed');
    await syncPhones(member);

    submitRecoveredDraft(member);
    await syncPhones(member, owner);

    const { visit, search } = owner;
    expect(visit).toMatchObject({ areaM2: 48.125, checklist: { damp: 'failed' } });
    expect(search.ratings.getRatings(member.userId, visit.id)).toEqual({ [brightnessId]: 4 });
    expect(member.search.drafts.all).toEqual([]);
  });

  test('uploads a cover photo whose record was deleted with the visit', async () => {
    const { owner, member } = await createFamily(server);
    await member.addPhoto();
    member.editVisit({ coverPhotoId: member.search.photos.all[0].id });
    member.network.runBeforeNextResponse(/^POST .*\/photos$/, () => deleteVisit(owner));
    await syncPhones(member);

    submitRecoveredDraft(member);
    await syncPhones(member, owner);

    expect(owner.search.photos.all).toMatchObject([
      { id: owner.visit.coverPhotoId, uploadState: 'done' },
    ]);
  });
});
