import { expect, test } from 'vitest';

import { MS_PER_DAY } from '../src/time';
import { buildPatch } from './support/factories';
import { createOwnedSearch, createSharedSearch } from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';
import { TestClock } from './support/TestClock';

const clock = new TestClock();
const server = await startSuiteServer({ clock });

test('keeps the edits of two members to different fields', async () => {
  const { owner, member, visit } = await createSharedSearch(server);
  await owner.patch(visit.path, buildPatch({ price: 1 }, { updatedAt: 20 }));

  const merged = await member.patch(
    visit.path,
    buildPatch({ price: 2, rooms: 5 }, { updatedAt: 10 }),
  );

  expect(merged).toMatchObject({ price: 1, rooms: 5, updatedAt: 20 });
});

test('skips a retry from a fast clock, also after a token refresh', async () => {
  const { owner, member, visit } = await createSharedSearch(server);
  const fastPatch = buildPatch({ price: 1 }, { updatedAt: clock.getTime() + MS_PER_DAY });
  await owner.patch(visit.path, fastPatch);
  clock.advanceMs(1000);
  await member.patch(visit.path, buildPatch({ price: 2 }, { updatedAt: clock.getTime() }));
  await owner.refreshSession();

  expect(await owner.patch(visit.path, fastPatch)).toMatchObject({ price: 2 });
});

test('stores an overwritten text as a conflict', async () => {
  const { owner, member, search, visit } = await createSharedSearch(server);
  await owner.patch(visit.path, buildPatch({ notes: 'Damp cellar' }, { baseValue: '' }));

  await member.patch(visit.path, buildPatch({ notes: 'New boiler' }, { baseValue: '' }));

  expect(await owner.get(`${search.path}/visits`)).toMatchObject([
    {
      notes: 'New boiler',
      textConflicts: [{ field: 'notes', text: 'Damp cellar', authorId: owner.id }],
    },
  ]);
});

test('dismisses one text conflict and keeps the other', async () => {
  const { owner, member, search, visit } = await createSharedSearch(server);
  await owner.patch(visit.path, buildPatch({ pros: 'Bright', cons: 'Noisy' }));
  const { textConflicts } = await member.patch(
    visit.path,
    buildPatch({ pros: 'Large', cons: 'Old' }),
  );

  await member.delete(`${visit.path}/text-conflicts/${textConflicts[0].id}`);

  expect(await owner.get(`${search.path}/visits`)).toMatchObject([
    { textConflicts: [textConflicts[1]] },
  ]);
});

test('keeps the checklist items of two members', async () => {
  const { owner, member, visit } = await createSharedSearch(server);
  await owner.patch(`${visit.path}/checklist`, buildPatch({ damp: 'failed' }));

  const merged = await member.patch(`${visit.path}/checklist`, buildPatch({ roof: 'passed' }));

  expect(merged.checklist).toEqual({ damp: 'failed', roof: 'passed' });
});

test('the updatedAt of a visit covers its checklist', async () => {
  const { owner, visit } = await createOwnedSearch(server);
  await owner.patch(`${visit.path}/checklist`, buildPatch({ damp: 'failed' }, { updatedAt: 20 }));

  const merged = await owner.patch(visit.path, buildPatch({ rooms: 3 }, { updatedAt: 10 }));

  expect(merged.updatedAt).toBe(20);
});
