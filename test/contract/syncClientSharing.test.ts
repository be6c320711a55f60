import { MAX_MEMBERS_PER_SEARCH } from '@property-visit-notes/domain';
import { MAX_PENDING_INVITATIONS } from '@property-visit-notes/protocol';
import { expect, test } from 'vitest';

import type { SyncClient } from '../../apps/mobile/src/services/SyncClient';
import {
  buildChanges,
  buildRefusal,
  createSearch,
  createSharedSearch,
  getValue,
  inviteMember,
  pullChanges,
  signIn,
} from './support/actions';
import { type Backend, describeContract } from './support/describeContract';

async function createInvitation(backend: Backend) {
  const { owner, searchId } = await createSearch(backend);
  const invitation = await getValue(owner.syncClient.createInvitation(searchId));
  return { owner, searchId, invitation };
}

async function redeemAsNewUser(backend: Backend, code: string) {
  const { syncClient } = await signIn(backend);
  return syncClient.redeemInvitation(code);
}

await describeContract('SyncClient invitations', (backend) => {
  test('accepts a code typed in lower case with a dash', async () => {
    const { searchId, invitation } = await createInvitation(backend);
    const typedCode = `${invitation.code.slice(0, 4)}-${invitation.code.slice(4)}`.toLowerCase();

    expect(await getValue(redeemAsNewUser(backend, typedCode))).toEqual({ searchId });
  });

  test('lets a member redeem their code again', async () => {
    const { member, searchId, usedCode } = await createSharedSearch(backend);

    expect(await getValue(member.syncClient.redeemInvitation(usedCode))).toEqual({ searchId });
  });

  test('refuses an unknown code', async () => {
    expect(await redeemAsNewUser(backend, '22222222')).toEqual(
      buildRefusal('invitation_not_found'),
    );
  });

  test('refuses a code that someone else used', async () => {
    const { usedCode } = await createSharedSearch(backend);

    expect(await redeemAsNewUser(backend, usedCode)).toEqual(buildRefusal('invitation_used'));
  });

  test('refuses a code older than 7 days', async () => {
    const { invitation } = await createInvitation(backend);
    backend.clock.advanceDays(8);

    expect(await redeemAsNewUser(backend, invitation.code)).toEqual(
      buildRefusal('invitation_expired'),
    );
  });

  test('refuses a revoked code', async () => {
    const { owner, searchId, invitation } = await createInvitation(backend);
    await getValue(owner.syncClient.revokeInvitation(searchId, invitation.id));

    expect(await redeemAsNewUser(backend, invitation.code)).toEqual(
      buildRefusal('invitation_revoked'),
    );
  });

  test('refuses a member above the limit', async () => {
    const { owner, searchId, invitation } = await createInvitation(backend);
    for (let memberCount = 1; memberCount < MAX_MEMBERS_PER_SEARCH; memberCount += 1) {
      await inviteMember(owner, searchId, await signIn(backend));
    }

    expect(await redeemAsNewUser(backend, invitation.code)).toEqual(buildRefusal('limit_exceeded'));
  });

  test('refuses a pending invitation above the limit', async () => {
    const { owner, searchId } = await createSearch(backend);
    for (let pendingCount = 0; pendingCount < MAX_PENDING_INVITATIONS; pendingCount += 1) {
      await getValue(owner.syncClient.createInvitation(searchId));
    }

    const result = await owner.syncClient.createInvitation(searchId);

    expect(result).toEqual(buildRefusal('limit_exceeded'));
  });

  test('lists the invitations with their state, newest first', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    backend.clock.advanceDays(1);
    await getValue(owner.syncClient.createInvitation(searchId));
    backend.clock.advanceDays(8);
    const pendingInvitation = await getValue(owner.syncClient.createInvitation(searchId));

    expect(await getValue(owner.syncClient.listInvitations(searchId))).toMatchObject([
      { ...pendingInvitation, state: 'pending' },
      { state: 'expired' },
      { state: 'used', usedBy: member.userId },
    ]);
  });
});

await describeContract('SyncClient membership', (backend) => {
  test.each<[string, (client: SyncClient, searchId: string) => Promise<unknown>]>([
    ['edit the search', (client, id) => client.updateSearch(id, buildChanges({ title: 'Mine' }))],
    ['delete the search', (client, id) => client.deleteSearch(id)],
    ['invite', (client, id) => client.createInvitation(id)],
    ['list the invitations', (client, id) => client.listInvitations(id)],
    ['delete the owner’s visit', (client, id) => client.deleteVisit(id, 'visit')],
    ['delete the owner’s criterion', (client, id) => client.deleteCriterion(id, 'quiet')],
    [
      'rename the owner’s criterion',
      (client, id) => client.updateCriterion(id, 'quiet', buildChanges({ name: 'Calm' })),
    ],
  ])('does not let a member %s', async (_title, callMethod) => {
    const { member, searchId } = await createSharedSearch(backend);

    expect(await callMethod(member.syncClient, searchId)).toEqual(
      buildRefusal('permission_denied'),
    );
  });

  test('lets a member reorder the owner’s criterion', async () => {
    const { member, searchId } = await createSharedSearch(backend);

    const result = await member.syncClient.updateCriterion(
      searchId,
      'quiet',
      buildChanges({ order: 3 }),
    );

    expect(result).toMatchObject({ value: { order: 3 } });
  });

  test('refuses a user who is not a member', async () => {
    const { searchId } = await createSearch(backend);
    const { syncClient } = await signIn(backend);

    expect(await syncClient.getChanges(searchId, 0)).toEqual(buildRefusal('membership_required'));
  });

  test.each(['owner', 'member'] as const)('lets the %s end the member’s access', async (role) => {
    const { searchId, ...phones } = await createSharedSearch(backend);

    await getValue(phones[role].syncClient.revokeMember(searchId, phones.member.userId));

    expect(await phones.member.syncClient.getChanges(searchId, 0)).toEqual(
      buildRefusal('membership_required'),
    );
  });

  test.each(['owner', 'member'] as const)('does not let the %s remove the owner', async (role) => {
    const { searchId, ...phones } = await createSharedSearch(backend);

    const result = await phones[role].syncClient.revokeMember(searchId, phones.owner.userId);

    expect(result).toEqual(buildRefusal('permission_denied'));
  });

  test('sends a revoked member as inactive, without their ratings', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    const { syncTimestamp } = await pullChanges(owner, searchId);
    await getValue(member.syncClient.updateRatings(searchId, 'visit', buildChanges({ quiet: 4 })));

    await owner.syncClient.revokeMember(searchId, member.userId);

    expect(await pullChanges(owner, searchId, syncTimestamp)).toMatchObject({
      members: [{ userId: member.userId, isActive: false }],
      ratings: [],
    });
  });

  test('sends the ratings of a member again when they rejoin', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    await member.syncClient.updateRatings(searchId, 'visit', buildChanges({ quiet: 4 }));
    await owner.syncClient.revokeMember(searchId, member.userId);
    const { syncTimestamp } = await pullChanges(owner, searchId);

    await inviteMember(owner, searchId, member);

    const { ratings } = await pullChanges(owner, searchId, syncTimestamp);
    expect(ratings).toMatchObject([{ userId: member.userId, stars: { quiet: 4 } }]);
  });
});
