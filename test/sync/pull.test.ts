import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildVisitFields } from '../../apps/mobile/test/support/factories';
import {
  addSearch,
  createFamily,
  createSignedInPhone,
  inviteMember,
  syncPhones,
} from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { startSyncServer } from './support/startSyncServer';

const server = await startSyncServer();

test('an idle poll of three searches is one request', async () => {
  const phone = await createSignedInPhone(server);
  range(3).forEach(() => addSearch(phone));
  await syncPhones(phone);

  expect(await phone.network.recordRequests(() => phone.syncNow())).toEqual(['GET /v1/searches']);
});

test('a pull keeps the edits made while it was in flight, and takes the other fields', async () => {
  const { owner, member, visitId, brightnessId } = await createFamily(server);
  const { priorities, ratings, visits } = member.search;
  const editEverything = (value: number) => {
    member.editVisit({ rooms: value });
    priorities.setPriority(brightnessId, { weight: value });
    ratings.setRatings(visitId, { [brightnessId]: value });
    visits.setChecklistItem(visitId, `item${value}`, 'passed');
  };
  owner.editVisit({ price: 230_000 });
  editEverything(1);
  member.network.runBeforeNextResponse(/\/changes$/, () => editEverything(5));

  await syncPhones(owner, member);

  expect(member.visit).toMatchObject({ price: 230_000, rooms: 5, checklist: { item5: 'passed' } });
  expect(priorities.getPriority(member.userId, brightnessId).weight).toBe(5);
  expect(ratings.getRatings(member.userId, visitId)).toEqual({ [brightnessId]: 5 });
});

test('pulls that overlap write transactions miss no row', async () => {
  const { owner, member } = await createFamily(server);
  const writers = await Promise.all(range(4).map(() => createSignedInPhone(server)));
  for (const writer of writers) {
    await inviteMember(owner, writer);
    range(25).forEach(() => writer.search.visits.createVisit(buildVisitFields()));
  }

  let isWriting = true;
  const writes = Promise.all(writers.map((writer) => syncPhones(writer))).finally(() => {
    isWriting = false;
  });
  while (isWriting) await syncPhones(member);
  await writes;
  await syncPhones(member);

  expect(member.search.visits.all).toHaveLength(101);
});

describe.each([
  ['a proxy’s 403', () => new Response('<h1>Forbidden</h1>', { status: 403 })],
  ['a proxy’s JSON 403', () => Response.json({ code: 'forbidden', message: '' }, { status: 403 })],
  ['a captive portal’s 200', () => new Response('<h1>Hotel Wi-Fi</h1>')],
  ['a proxy’s 404', () => new Response('Not found', { status: 404 })],
  ['a rate limit', () => Response.json({ code: 'rate_limited', message: '' }, { status: 429 })],
])('%s', (_source, createResponse) => {
  test.each([
    ['a deletion', /^DELETE/],
    ['an edit', /^PATCH/],
    ['the poll', /^GET \/v1\/searches$/],
    ['a pull', /\/changes$/],
  ])('in answer to %s loses nothing', async (_request, pattern) => {
    const phone = await createSignedInPhone(server);
    const { shopsId } = addSearch(phone);
    phone.editVisit({ notes: 'Damp cellar' });
    phone.search.criteria.deleteCriterion(shopsId);
    phone.network.interceptNext(pattern, async () => createResponse());
    expect(await phone.syncNow()).toBe('unreachable');

    await syncPhones(phone);

    expect(phone.visit.notes).toBe('Damp cellar');
    expect(phone.stores.sync.notices.all).toEqual([]);
    await expectConvergence(phone);
  });
});

test('a search that is missing from the list stays while its pull succeeds', async () => {
  const { member, searchId } = await createFamily(server);
  member.network.interceptNext(/^GET \/v1\/searches$/, async () =>
    Response.json({ serverTime: server.clock.getTime(), searches: [] }),
  );

  await syncPhones(member);

  expect(member.search.id).toBe(searchId);
});
