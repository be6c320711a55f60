import { z } from 'zod';

import { normalizeCode } from './user';

export const MEMBER_ROLES = ['owner', 'member'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export interface Member {
  userId: string;
  displayName: string;
  role: MemberRole;
  joinedAt: string;
  /** False after the member left or was revoked; their priorities and ratings are then hidden. */
  isActive: boolean;
}

export const INVITATION_CODE_LENGTH = 8;
/** Excludes 0, O, 1, I and L, which are easy to misread. */
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_LIFETIME_DAYS = 7;

export const invitationCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(INVITATION_CODE_LENGTH)
  .regex(/^[A-Z0-9]+$/);

// Matched by length, because a one-line field may drop the line break that follows the link.
const INVITATION_LINK_PATTERN = new RegExp(`/join/([A-Z0-9]{${INVITATION_CODE_LENGTH}})`, 'i');

/** Accepts a code, an invitation's link, or a whole message that contains the link. */
export const pastedInvitationSchema = z
  .string()
  .overwrite((text) => INVITATION_LINK_PATTERN.exec(text)?.[1] ?? text)
  .pipe(invitationCodeSchema);

/** Returns `code` in two halves, separated by a no-break space. */
export function formatInvitationCode(code: string): string {
  const middleIndex = INVITATION_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}\u00A0${code.slice(middleIndex)}`;
}

export const INVITATION_STATES = ['pending', 'used', 'revoked', 'expired'] as const;
export type InvitationState = (typeof INVITATION_STATES)[number];

export interface Invitation {
  id: string;
  searchId: string;
  code: string;
  /** The page to share: `PUBLIC_URL/join/CODE`. */
  url: string;
  expiresAt: string;
  state: InvitationState;
  usedBy: string | null;
}
