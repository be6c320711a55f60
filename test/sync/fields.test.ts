import { expect, test } from 'vitest';

import { createFamily, syncPhones } from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { startSyncServer } from './support/startSyncServer';

const server = await startSyncServer();

test.each([
  ['listingUrl', 'https://example.com/listing/12'],
  ['energyClass', 'C'],
  ['monthlyCharges', 120.5],
  ['areChargesIncluded', true],
  ['annualPropertyTax', 980],
  ['renovationCost', 15_000],
  ['status', 'shortlisted'],
  ['coverPhotoId', 'photo'],
])('a visit’s %s reaches the other phone, and so does its reset', async (field, value) => {
  const { owner, member } = await createFamily(server);
  const defaultValue = owner.visit[field];

  owner.editVisit({ [field]: value });
  await syncPhones(owner, member);
  expect(member.visit[field]).toBe(value);

  member.editVisit({ [field]: defaultValue });
  await syncPhones(member, owner);
  expect(owner.visit[field]).toBe(defaultValue);
});

test('minimumStars reaches the other phone and leaves the weight unchanged', async () => {
  const { owner, member, brightnessId } = await createFamily(server);

  owner.search.priorities.setPriority(brightnessId, { minimumStars: 4 });
  await syncPhones(owner, member);

  const priority = member.search.priorities.getPriority(owner.userId, brightnessId);
  expect(priority).toMatchObject({ weight: 3, minimumStars: 4 });
});

test('a rating of 0 and a cleared rating stay distinct on the other phone', async () => {
  const { owner, member, visitId, brightnessId, shopsId } = await createFamily(server);
  owner.search.ratings.setRatings(visitId, { [brightnessId]: 4, [shopsId]: 4 });
  await syncPhones(owner, member);
  const ratings = { [brightnessId]: 0, [shopsId]: null };

  owner.search.ratings.setRatings(visitId, ratings);
  await syncPhones(owner, member);

  expect(member.search.ratings.getRatings(owner.userId, visitId)).toEqual(ratings);
});

test('an edit of the search reaches the other phone', async () => {
  const { owner, member } = await createFamily(server);

  owner.search.updateSearch({ budget: 300_000 });
  await syncPhones(owner, member);

  expect(member.search.record.budget).toBe(300_000);
});

test('a criterion renamed on one phone and moved on the other keeps both edits', async () => {
  const { owner, member, shopsId } = await createFamily(server);

  owner.search.criteria.renameCriterion(shopsId, 'Bakery');
  member.search.criteria.moveCriterion(shopsId, 0);
  await syncPhones(owner, member, owner);

  expect(owner.search.criteria.all.map(({ name }) => name)).toEqual(['Bakery', 'Brightness']);
});

test('two people editing different fields offline keep both edits', async () => {
  const { owner, member } = await createFamily(server);

  owner.editVisit({ pros: 'Bright' });
  member.editVisit({ cons: 'No lift' });
  await syncPhones(member, owner, member);

  expect(owner.visit).toMatchObject({ pros: 'Bright', cons: 'No lift', textConflicts: [] });
  await expectConvergence(owner, member);
});

test('two people’s offline checklist ticks are both kept', async () => {
  const { owner, member, visitId } = await createFamily(server);

  owner.search.visits.setChecklistItem(visitId, 'damp', 'failed');
  member.search.visits.setChecklistItem(visitId, 'windows', 'passed');
  await syncPhones(owner, member, owner);

  expect(owner.visit.checklist).toEqual({ damp: 'failed', windows: 'passed' });
  await expectConvergence(owner, member);
});

test.each([
  ['a NUL', 'Quiet\0 street', 'Quiet street'],
  ['an unpaired surrogate', 'Garden 🌳\uD83C', 'Garden 🌳\uFFFD'],
])('pasted text with %s reaches the other phone', async (_character, pastedText, expectedText) => {
  const { owner, member } = await createFamily(server);

  owner.editVisit({ notes: pastedText });
  await syncPhones(owner, member);

  expect(member.visit.notes).toBe(expectedText);
  await expectConvergence(owner, member);
});
