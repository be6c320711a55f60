import type { PhotoParams } from '@property-visit-notes/protocol';

import { ApiError } from '../ApiError';
import { MS_PER_MINUTE } from '../time';
import type { CommandContext, UserContext } from './CommandContext';
import { areSecretsEqual, computeHmac } from './credentials';
import type { PhotoSize } from './storageKeys';

const GRANT_LIFETIME_MS = 10 * MS_PER_MINUTE;

export interface PhotoRequest extends PhotoParams {
  method: string;
  size: PhotoSize;
}

/** The query string of a signed URL: it lets one user make one `PhotoRequest` until `expiresAt`. */
export interface PhotoGrant {
  userId: string;
  expiresAt: number;
  signature: string;
}

function computeSignature(
  signingSecret: string,
  { method, searchId, photoId, size }: PhotoRequest,
  { userId, expiresAt }: Omit<PhotoGrant, 'signature'>,
): string {
  return computeHmac(signingSecret, 'photo', [method, searchId, photoId, size, userId, expiresAt]);
}

export function createPhotoGrant(
  { signingSecret, clock, userId }: UserContext,
  request: PhotoRequest,
): PhotoGrant {
  const claims = { userId, expiresAt: clock.getTime() + GRANT_LIFETIME_MS };
  return { ...claims, signature: computeSignature(signingSecret, request, claims) };
}

export function verifyPhotoGrant(
  { signingSecret, clock }: CommandContext,
  request: PhotoRequest,
  grant: PhotoGrant,
): void {
  if (!areSecretsEqual(grant.signature, computeSignature(signingSecret, request, grant))) {
    throw new ApiError('unauthorized', 'signature does not match the method and URL');
  }
  if (grant.expiresAt <= clock.getTime()) {
    throw new ApiError('url_expired', `the URL expired at ${grant.expiresAt}`);
  }
}
