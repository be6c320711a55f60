import { describe, expect, test } from 'vitest';

import { buildVisitFields } from '../../apps/mobile/test/support/factories';
import { holdSearchLock } from '../../apps/server/test/support/holdLock';
import {
  addSearch,
  createFamily,
  createSignedInPhone,
  inviteMember,
  syncPhones,
} from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';

/** Parents first. */
const BACKED_UP_TABLES = ['searches', 'memberships', 'criteria', 'priorities', 'visits'];

const server = await startSyncServer();

async function sendInternalError() {
  return Response.json({ code: 'internal_error', message: '' }, { status: 500 });
}

/** Returns the function that restores every search to its current state. */
async function backUpSearches() {
  const { query } = server.database;
  const backups = await Promise.all(
    BACKED_UP_TABLES.map(async (table) => {
      const [{ rows }] = await query(`select json_agg(${table})::text as rows from ${table}`);
      return { table, rows };
    }),
  );
  return async () => {
    await query('delete from searches');
    for (const { table, rows } of backups) {
      await query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [rows],
      );
    }
  };
}

describe('an edit that the server answers with a 500', () => {
  async function failSearchEdit() {
    const family = await createFamily(server);
    family.owner.search.updateSearch({ city: 'Lyon' });
    family.owner.network.interceptNext(/^PATCH/, sendInternalError);
    return family;
  }

  test('is sent again at the next sync', async () => {
    const { owner, member } = await failSearchEdit();
    expect(await owner.syncNow()).toBe('unreachable');

    await syncPhones(owner, member);

    expect(member.search.record.city).toBe('Lyon');
  });

  test('does not hold back a later edit', async () => {
    const { owner, member } = await failSearchEdit();
    owner.editVisit({ notes: 'Damp cellar' });

    await owner.syncNow();
    await syncPhones(member);

    expect(member.visit.notes).toBe('Damp cellar');
  });

  test('does not hold back the pull', async () => {
    const { owner, member } = await failSearchEdit();
    member.editVisit({ notes: 'Damp cellar' });
    await syncPhones(member);

    await owner.syncNow();

    expect(owner.visit.notes).toBe('Damp cellar');
  });

  test('does not hold back an upload', async () => {
    const { owner } = await failSearchEdit();
    await owner.addPhoto();

    await owner.stores.sync.syncNow();

    await expect.poll(() => owner.search.photos.all[0].uploadState).toBe('done');
  });
});

test.each([
  ['not_found', 404],
  ['internal_error', 500],
])('a pull that fails with %s holds back no other search', async (code, status) => {
  const { owner, member } = await createFamily(server);
  server.clock.advanceMs(1000);
  addSearch(owner);
  await inviteMember(owner, member);
  owner.stores.notebook.searches.forEach((search) => search.updateSearch({ city: 'Annecy' }));
  await syncPhones(owner);
  member.network.interceptNext(/\/changes$/, async () =>
    Response.json({ code, message: '' }, { status }),
  );

  await member.syncNow();

  const cities = member.stores.notebook.searches.map(({ record }) => record.city);
  expect(cities).toHaveLength(2);
  expect(cities).toContain('Annecy');
});

test('an outage ends a sync after one push and one poll', async () => {
  const phone = await createSignedInPhone(server);
  addSearch(phone);
  addSearch(phone);
  phone.network.defaultInterceptor = failRequest;

  const requestLines = await phone.network.recordRequests(() => phone.syncNow());

  expect(requestLines).toEqual(['POST /v1/searches', 'GET /v1/searches']);
});

test('PostgreSQL dropping its connections during a write loses nothing', async () => {
  const { owner, member, searchId } = await createFamily(server);
  const lock = await holdSearchLock(server.database, searchId);
  owner.editVisit({ notes: 'Damp cellar' });
  const blockedSync = owner.syncNow();
  await lock.waitUntilBlocked(1);

  await lock.client.query(
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await lock.commit();
  expect(await blockedSync).toBe('unreachable');
  await syncPhones(owner, member);

  expect(member.visit.notes).toBe('Damp cellar');
});

describe('a server restored from a backup', () => {
  test('gets back the edits, visits, ratings and photos made since', async () => {
    const { owner, member, visitId, brightnessId } = await createFamily(server);
    const restoreBackup = await backUpSearches();
    member.editVisit({ notes: 'Damp cellar' });
    member.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
    await member.addPhoto(member.search.visits.createVisit(buildVisitFields()));
    await syncPhones(member, member);

    await restoreBackup();
    await syncPhones(member, member, member, owner);

    expect(owner.visit.notes).toBe('Damp cellar');
    expect(owner.search.photos.all).toMatchObject([{ uploadState: 'done' }]);
    await expectConvergence(owner, member);
  });

  test('gets back from its owner a search created since', async () => {
    const restoreBackup = await backUpSearches();
    const { owner, visitId } = await createFamily(server);

    await restoreBackup();
    owner.editVisit({ notes: 'Damp cellar' });
    await syncPhones(owner, owner);

    const otherPhone = await createSignedInPhone(server, owner.stores.account.profile.email);
    expect(otherPhone.visit).toMatchObject({ id: visitId, notes: 'Damp cellar' });
    expect(owner.search.members.active).toEqual(otherPhone.search.members.active);
  });

  test('does not make a member’s phone remove a search created since', async () => {
    const restoreBackup = await backUpSearches();
    const { member } = await createFamily(server);

    await restoreBackup();
    member.editVisit({ notes: 'Damp cellar' });
    await syncPhones(member);

    expect(member.visit.notes).toBe('Damp cellar');
  });
});
