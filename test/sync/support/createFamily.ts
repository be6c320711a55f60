import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { buildSearchFields, buildVisitFields } from '../../../apps/mobile/test/support/factories';
import type { SyncServer } from './startSyncServer';
import { SyncPhone } from './SyncPhone';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Syncs each phone in turn, and expects each sync to succeed. */
export async function syncPhones(...phones: SyncPhone[]) {
  for (const phone of phones) expect(await phone.syncNow()).toBe('synced');
}

export async function createSignedInPhone(server: SyncServer, email = createEmail()) {
  const phone = await SyncPhone.create(server);
  await phone.signIn(email);
  await syncPhones(phone);
  return phone;
}

/** Adds a search with two criteria and one visit to `phone`, without syncing. */
export function addSearch(phone: SyncPhone) {
  const { notebook } = phone.stores;
  const searchId = notebook.createSearch(buildSearchFields(), ['Brightness', 'Shops']);
  const { criteria, visits } = notebook.getSearch(searchId);
  const [brightnessId, shopsId] = criteria.all.map(({ id }) => id);
  return { searchId, brightnessId, shopsId, visitId: visits.createVisit(buildVisitFields()) };
}

export async function createInvitationCode(owner: SyncPhone) {
  const result = await owner.stores.sharing.createInvitation(owner.search.id);
  expect(result.failure).toBeUndefined();
  return result.value.code;
}

export async function inviteMember(owner: SyncPhone, member: SyncPhone) {
  const result = await member.stores.sharing.joinSearch(await createInvitationCode(owner));
  expect(result).toMatchObject({ ok: true });
}

/** Returns the synced phones of two accounts that share the search of `addSearch`. */
export async function createFamily(server: SyncServer) {
  const [owner, member] = await Promise.all([
    createSignedInPhone(server),
    createSignedInPhone(server),
  ]);
  const ids = addSearch(owner);
  await inviteMember(owner, member);
  await syncPhones(owner);
  return { owner, member, ...ids };
}
