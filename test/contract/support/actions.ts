import { randomUUID } from 'node:crypto';

import type { ErrorCode, FieldChange } from '@property-visit-notes/protocol';
import { mapValues, pick } from 'es-toolkit';

import type { ApiResult } from '../../../apps/mobile/src/services/ApiResult';
import { buildSearchFields, buildVisitFields } from '../../../packages/domain/test/factories';
import { createEmail } from '../../sync/support/createFamily';
import type { Backend, Phone } from './describeContract';

export const SUCCESS = { ok: true, value: undefined };
export const SESSION_EXPIRED = { ok: false, failure: { kind: 'sessionExpired' } };

export function buildRefusal(code: ErrorCode) {
  return { ok: false, failure: { kind: 'refused', code } };
}

export async function getValue<Value>(pendingResult: Promise<ApiResult<Value>>) {
  const result = await pendingResult;
  if (!result.ok) throw new Error(`expected a success, received ${JSON.stringify(result.failure)}`);
  return result.value;
}

export function buildChanges(
  fields: Record<string, unknown>,
  overrides: Partial<FieldChange> = {},
) {
  return mapValues(fields, (value) => ({ value, updatedAt: 1_000, sequence: 1, ...overrides }));
}

export function buildPhotoCreation(id: string) {
  return { id, visitId: 'visit', width: 8, height: 6, takenAt: '2027-01-05T10:00:00.000Z' };
}

export async function requestSignInCode(backend: Backend, email = createEmail()) {
  const phone = backend.connectPhone();
  await getValue(phone.authClient.requestCode(email, 'fr'));
  return { ...phone, email, code: backend.getSignInCode(email) };
}

export async function signIn(backend: Backend, email = createEmail()) {
  const phone = await requestSignInCode(backend, email);
  const session = await getValue(phone.authClient.verifyCode(email, phone.code));
  await phone.tokenStorage.writeTokens(pick(session, ['sessionToken', 'refreshToken']));
  return { ...phone, userId: session.user.id };
}

/** Creates a search that holds the criterion `quiet` and the visit `visit`. */
export async function createSearch(backend: Backend) {
  const owner = await signIn(backend);
  const { syncClient } = owner;
  const searchId = randomUUID();
  await getValue(syncClient.createSearch({ ...buildSearchFields(), id: searchId }));
  await getValue(syncClient.createCriterion(searchId, { id: 'quiet', name: 'Quiet', order: 0 }));
  await getValue(syncClient.createVisit(searchId, { ...buildVisitFields(), id: 'visit' }));
  return { owner, searchId };
}

export async function inviteMember(owner: Phone, searchId: string, member: Phone) {
  const { code } = await getValue(owner.syncClient.createInvitation(searchId));
  await getValue(member.syncClient.redeemInvitation(code));
  return code;
}

export async function createSharedSearch(backend: Backend) {
  const { owner, searchId } = await createSearch(backend);
  const member = await signIn(backend);
  return { owner, member, searchId, usedCode: await inviteMember(owner, searchId, member) };
}

export function pullChanges({ syncClient }: Phone, searchId: string, since = 0) {
  return getValue(syncClient.getChanges(searchId, since));
}
