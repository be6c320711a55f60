import { randomUUID } from 'node:crypto';

import {
  type Invitation,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
  type InvitationState,
} from '@property-visit-notes/domain';
import { type InvitationParams, MAX_PENDING_INVITATIONS } from '@property-visit-notes/protocol';
import { and, desc, eq, gt } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import type { Transaction } from '../database/Database';
import { invitations } from '../database/schema';
import { MS_PER_DAY, toIsoString } from '../time';
import type { UserContext } from './CommandContext';
import { generateCode } from './credentials';
import { assertWithinLimit } from './limits';
import { assertCanManageSearch, readSearch, writeSearch } from './searchAccess';

export type StoredInvitation = Omit<Invitation, 'url'>;

export function getInvitationState(
  { state, expiresAt }: StoredInvitation,
  nowMs: number,
): InvitationState {
  return state === 'pending' && Date.parse(expiresAt) <= nowMs ? 'expired' : state;
}

export function listInvitations(
  context: UserContext,
  searchId: string,
): Promise<StoredInvitation[]> {
  return readSearch(context, searchId, async (access) => {
    assertCanManageSearch(access);
    const rows = await access.transaction
      .select()
      .from(invitations)
      .where(eq(invitations.searchId, searchId))
      .orderBy(desc(invitations.creationOrder));
    return rows.map((row) => ({ ...row, state: getInvitationState(row, context.clock.getTime()) }));
  });
}

/** Draws another code when the random one is already in use. */
async function insertInvitation(
  transaction: Transaction,
  searchId: string,
  expiresAt: string,
): Promise<StoredInvitation> {
  const code = generateCode(INVITATION_CODE_ALPHABET, INVITATION_CODE_LENGTH);
  const [invitation] = await transaction
    .insert(invitations)
    .values({ id: randomUUID(), searchId, code, expiresAt })
    .onConflictDoNothing({ target: invitations.code })
    .returning();
  return invitation ?? insertInvitation(transaction, searchId, expiresAt);
}

export function createInvitation(
  context: UserContext,
  searchId: string,
): Promise<StoredInvitation> {
  return writeSearch(context, searchId, async (access) => {
    assertCanManageSearch(access);
    const nowMs = context.clock.getTime();
    const pendingCount = await access.transaction.$count(
      invitations,
      and(
        eq(invitations.searchId, searchId),
        eq(invitations.state, 'pending'),
        gt(invitations.expiresAt, toIsoString(nowMs)),
      ),
    );
    assertWithinLimit(pendingCount + 1, MAX_PENDING_INVITATIONS, 'pending invitations per search');

    const expiresAt = toIsoString(nowMs + INVITATION_LIFETIME_DAYS * MS_PER_DAY);
    return insertInvitation(access.transaction, searchId, expiresAt);
  });
}

export function revokeInvitation(
  context: UserContext,
  { searchId, invitationId }: InvitationParams,
): Promise<void> {
  return writeSearch(context, searchId, async (access) => {
    assertCanManageSearch(access);
    const filter = and(eq(invitations.searchId, searchId), eq(invitations.id, invitationId));
    const [invitation] = await access.transaction.select().from(invitations).where(filter);
    if (!invitation) {
      throw new ApiError('not_found', `the search has no invitation ${invitationId}`);
    }

    if (invitation.state === 'pending') {
      await access.transaction.update(invitations).set({ state: 'revoked' }).where(filter);
    }
  });
}
