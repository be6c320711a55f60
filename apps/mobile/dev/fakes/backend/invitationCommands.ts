import {
  type Invitation,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
  invitationCodeSchema,
  MAX_MEMBERS_PER_SEARCH,
} from '@property-visit-notes/domain';
import { MAX_PENDING_INVITATIONS } from '@property-visit-notes/protocol';
import { sampleSize } from 'es-toolkit';

import { createFakeId } from './createFakeId';
import type { FakeBackend } from './FakeBackend';
import { assertOrRefuse, parseRequest, RefusalError } from './RefusalError';
import { assertOwner } from './searchCommands';
import type { SearchAccess, StoredSearch } from './StoredSearch';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

function applyExpiry({ clock }: StoredSearch, invitation: Invitation): Invitation {
  const isExpired =
    invitation.state === 'pending' && Date.parse(invitation.expiresAt) <= clock.getTime();
  return isExpired ? { ...invitation, state: 'expired' } : invitation;
}

export function storeInvitation(search: StoredSearch, code: string, ageInDays = 0): Invitation {
  const remainingMs = (INVITATION_LIFETIME_DAYS - ageInDays) * MS_PER_DAY;
  const invitation: Invitation = {
    id: createFakeId('invitation'),
    searchId: search.id,
    code,
    url: `https://visits.example.com/join/${code}`,
    expiresAt: new Date(search.clock.getTime() + remainingMs).toISOString(),
    state: 'pending',
    usedBy: null,
  };
  search.invitationsByCode.set(code, invitation);
  return invitation;
}

export function createInvitation(access: SearchAccess): Invitation {
  assertOwner(access);
  const pendingInvitations = listInvitations(access).filter(({ state }) => state === 'pending');
  assertOrRefuse(pendingInvitations.length < MAX_PENDING_INVITATIONS, 'limit_exceeded');
  const code = sampleSize([...INVITATION_CODE_ALPHABET], INVITATION_CODE_LENGTH).join('');
  return storeInvitation(access.search, code);
}

/** Newest first. */
export function listInvitations(access: SearchAccess): Invitation[] {
  assertOwner(access);
  const invitations = [...access.search.invitationsByCode.values()].reverse();
  return invitations.map((invitation) => applyExpiry(access.search, invitation));
}

export function revokeInvitation(access: SearchAccess, invitationId: string): void {
  const invitation = listInvitations(access).find(({ id }) => id === invitationId);
  assertOrRefuse(invitation, 'not_found');
  if (invitation.state === 'used') return;
  access.search.invitationsByCode.set(invitation.code, { ...invitation, state: 'revoked' });
}

export function redeemInvitation(
  backend: FakeBackend,
  typedCode: string,
  userId: string,
): { searchId: string } {
  const code = parseRequest(invitationCodeSchema, typedCode);
  const search = backend.searches.find(({ invitationsByCode }) => invitationsByCode.has(code));
  const invitation = search?.invitationsByCode.get(code);
  assertOrRefuse(search && invitation, 'invitation_not_found');
  if (search.isActiveMember(userId)) return { searchId: search.id };

  const { state } = applyExpiry(search, invitation);
  if (state !== 'pending') throw new RefusalError(`invitation_${state}`);
  const activeMembers = search.members.listRows().filter(({ isActive }) => isActive);
  assertOrRefuse(activeMembers.length < MAX_MEMBERS_PER_SEARCH, 'limit_exceeded');

  search.invitationsByCode.set(code, { ...invitation, state: 'used', usedBy: userId });
  const { displayName } = backend.accounts.requireUser(userId);
  search.addMember({ userId, displayName, role: 'member' });
  return { searchId: search.id };
}
