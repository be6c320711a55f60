import { MAX_VISIT_TEXT_LENGTH } from '@property-visit-notes/domain';
import { describe, expect, test } from 'vitest';

import { createFamily, syncPhones } from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { startSyncServer } from './support/startSyncServer';

const server = await startSyncServer();

/** Both phones write the notes offline. The member's text is the later one, so it wins. */
async function createConflict(memberText = 'Noisy street') {
  const family = await createFamily(server);
  const { owner, member } = family;
  owner.editVisit({ notes: 'Damp cellar' });
  member.editVisit({ notes: memberText });
  await syncPhones(owner, member, owner);
  const { conflicts } = member.stores.sync;
  return { ...family, conflicts, conflictId: member.visit.textConflicts[0].id };
}

test.each([
  ['owner', 'member'],
  ['member', 'owner'],
])('two edits of one text keep both when the %s syncs first', async (firstRole, secondRole) => {
  const family = await createFamily(server);
  const { owner, member } = family;

  owner.editVisit({ notes: 'Damp cellar' });
  member.editVisit({ notes: 'Noisy street' });
  await syncPhones(family[firstRole], family[secondRole], family[firstRole]);

  expect(owner.visit).toMatchObject({
    notes: 'Noisy street',
    textConflicts: [{ field: 'notes', text: 'Damp cellar', authorId: owner.userId }],
  });
  await expectConvergence(owner, member);
});

test('editing a text that one has read creates no conflict', async () => {
  const { owner, member } = await createFamily(server);
  owner.editVisit({ notes: 'Damp' });
  await syncPhones(owner, member);

  member.editVisit({ notes: 'Damp cellar' });
  member.editVisit({ notes: 'Damp cellar and attic' });
  await syncPhones(member);

  expect(member.visit.textConflicts).toEqual([]);
});

test('saving an editor that was open during a pull keeps the partner’s text', async () => {
  const { owner, member } = await createFamily(server);
  member.draftNotes('Noisy street');
  owner.editVisit({ notes: 'Damp cellar' });
  await syncPhones(owner, member);

  member.submitDraft();
  await syncPhones(member);

  expect(member.visit).toMatchObject({
    notes: 'Noisy street',
    textConflicts: [{ text: 'Damp cellar' }],
  });
});

test('saving a draft keeps a note added on the same phone since', async () => {
  const { owner, member } = await createFamily(server);
  member.draftNotes('Noisy street');
  member.editVisit({ notes: 'Damp cellar' });
  await syncPhones(member);

  member.submitDraft();
  await syncPhones(member, owner);

  expect(owner.visit.notes).toBe('Noisy street\n\nDamp cellar');
});

test('a visit is in conflict on each phone until one member dismisses it', async () => {
  const { owner, member, conflicts, conflictId } = await createConflict();
  const { sync } = owner.stores;
  expect(sync.getVisitSyncState(owner.visit)).toBe('conflict');
  expect(sync.conflicts.visits).toEqual([owner.visit]);

  conflicts.dismissConflict(member.visit, conflictId);
  await syncPhones(member, owner);

  expect(sync.getVisitSyncState(owner.visit)).toBe('synced');
  expect(sync.conflicts.visits).toEqual([]);
});

test('a conflict dismissed during a pull does not come back', async () => {
  const { owner, member, conflicts, conflictId } = await createConflict();
  owner.editVisit({ price: 230_000 });
  member.network.runBeforeNextResponse(/\/changes$/, () =>
    conflicts.dismissConflict(member.visit, conflictId),
  );

  await syncPhones(owner, member);

  expect(member.visit).toMatchObject({ price: 230_000, textConflicts: [] });
});

describe('"Add to my text"', () => {
  test('joins both texts and dismisses the conflict', async () => {
    const { owner, member, conflicts, conflictId } = await createConflict();

    conflicts.addConflictToText(member.visit, conflictId);
    await syncPhones(member, owner);

    expect(owner.visit).toMatchObject({ notes: 'Noisy street\n\nDamp cellar', textConflicts: [] });
    await expectConvergence(owner, member);
  });

  test('adds the text once on a double tap', async () => {
    const { member, conflicts, conflictId } = await createConflict();
    const { visit } = member;

    conflicts.addConflictToText(visit, conflictId);
    conflicts.addConflictToText(visit, conflictId);

    expect(member.visit.notes).toBe('Noisy street\n\nDamp cellar');
  });

  test('changes nothing when the result would pass the text limit', async () => {
    const { member, conflicts, conflictId } = await createConflict(
      'a'.repeat(MAX_VISIT_TEXT_LENGTH),
    );
    const { visit } = member;

    expect(conflicts.addConflictToText(visit, conflictId)).toBe('tooLong');
    expect(member.visit).toBe(visit);
  });

  test('keeps the conflict when the edit is rejected and discarded', async () => {
    const { member, conflicts, conflictId } = await createConflict();
    const { rejections } = member.stores.sync;
    conflicts.addConflictToText(member.visit, conflictId);
    member.editVisit({ visitedAt: '2099-01-01T10:00:00.000Z' });
    await syncPhones(member);

    rejections.discardChange(rejections.all[0]);
    await syncPhones(member);

    expect(member.visit).toMatchObject({
      notes: 'Noisy street',
      textConflicts: [{ id: conflictId }],
    });
  });
});
