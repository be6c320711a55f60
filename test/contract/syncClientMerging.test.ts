import { expect, test } from 'vitest';

import {
  buildChanges,
  createSearch,
  createSharedSearch,
  getValue,
  pullChanges,
} from './support/actions';
import { type Backend, describeContract } from './support/describeContract';

async function editNotesConcurrently(backend: Backend) {
  const { owner, member, searchId } = await createSharedSearch(backend);
  const earlierChanges = buildChanges({ notes: 'Damp wall' }, { updatedAt: 1_000, baseValue: '' });
  const laterChanges = buildChanges({ notes: 'New roof' }, { updatedAt: 2_000, baseValue: '' });
  await getValue(member.syncClient.updateVisit(searchId, 'visit', earlierChanges));
  const visit = await getValue(owner.syncClient.updateVisit(searchId, 'visit', laterChanges));
  return { owner, member, searchId, visit };
}

await describeContract('SyncClient merging', (backend) => {
  test('keeps the latest change of each field, whatever the order of arrival', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    const laterChanges = buildChanges({ rooms: 5 }, { updatedAt: 2_000 });
    const earlierChanges = buildChanges({ rooms: 4, floor: 7 }, { updatedAt: 1_000 });
    await owner.syncClient.updateVisit(searchId, 'visit', laterChanges);

    const visit = await getValue(member.syncClient.updateVisit(searchId, 'visit', earlierChanges));

    expect(visit).toMatchObject({ rooms: 5, floor: 7, updatedAt: 2_000 });
  });

  test('skips a change whose sequence was already seen, after a token refresh too', async () => {
    const { owner, searchId } = await createSearch(backend);
    const repeatedChanges = buildChanges({ rooms: 4 }, { sequence: 1, updatedAt: 9_000 });
    await owner.syncClient.updateVisit(
      searchId,
      'visit',
      buildChanges({ rooms: 5 }, { sequence: 2 }),
    );
    await getValue(owner.authClient.refreshSession());

    const visit = await getValue(owner.syncClient.updateVisit(searchId, 'visit', repeatedChanges));

    expect(visit.rooms).toBe(5);
  });

  test('keeps an overwritten text as a conflict', async () => {
    const { member, visit } = await editNotesConcurrently(backend);

    expect(visit).toMatchObject({
      notes: 'New roof',
      textConflicts: [{ field: 'notes', text: 'Damp wall', authorId: member.userId }],
    });
  });

  test('removes a dismissed conflict', async () => {
    const { owner, member, searchId, visit } = await editNotesConcurrently(backend);

    await member.syncClient.dismissTextConflict(searchId, 'visit', visit.textConflicts[0]!.id);

    expect(await pullChanges(owner, searchId)).toMatchObject({ visits: [{ textConflicts: [] }] });
  });

  test('keeps the checklist items of two members', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    await owner.syncClient.updateChecklist(searchId, 'visit', buildChanges({ roof: 'passed' }));

    const visit = await getValue(
      member.syncClient.updateChecklist(searchId, 'visit', buildChanges({ damp: 'failed' })),
    );

    expect(visit.checklist).toEqual({ roof: 'passed', damp: 'failed' });
  });

  test('keeps the ratings of each member apart', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);

    await owner.syncClient.updateRatings(searchId, 'visit', buildChanges({ quiet: 5 }));
    await member.syncClient.updateRatings(searchId, 'visit', buildChanges({ quiet: 0 }));

    const { ratings } = await pullChanges(owner, searchId);
    expect(Object.fromEntries(ratings.map(({ userId, stars }) => [userId, stars]))).toEqual({
      [owner.userId]: { quiet: 5 },
      [member.userId]: { quiet: 0 },
    });
  });

  test('ignores the rating of a deleted criterion and keeps the others', async () => {
    const { owner, searchId } = await createSearch(backend);
    await owner.syncClient.deleteCriterion(searchId, 'view');

    const { stars } = await getValue(
      owner.syncClient.updateRatings(searchId, 'visit', buildChanges({ view: 2, quiet: 4 })),
    );

    expect(stars).toEqual({ quiet: 4 });
  });
});
