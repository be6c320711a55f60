import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { ErrorCode } from '@property-visit-notes/protocol';

import type { SignInFailure } from '../../stores/AccountStore';

export interface FailureMessage {
  title: MessageDescriptor;
  description: MessageDescriptor;
}

/** The messages for the error codes whose meaning depends on the request. */
export type RefusalMessages = Partial<Record<ErrorCode, FailureMessage>>;

const MESSAGES_BY_KIND: Record<SignInFailure['kind'], FailureMessage> = {
  unreachable: {
    title: msg`Can’t reach the server`,
    description: msg`Check your connection and try again.`,
  },
  sessionExpired: {
    title: msg`Your sign-in has expired`,
    description: msg`Sign in again to continue.`,
  },
  otherAccount: {
    title: msg`Another account uses this phone`,
    description: msg`Sign out of it first, then sign in.`,
  },
  storageFailed: {
    title: msg`Your sign-in couldn’t be saved`,
    description: msg`Free up some space on this phone, then ask for a new code.`,
  },
  refused: {
    title: msg`The server refused this request`,
    description: msg`Try again in a moment.`,
  },
};

function describeRetryDelay(retryAfterSeconds = 60): MessageDescriptor {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  const hourCount = Math.ceil(minuteCount / 60);
  return hourCount > 1
    ? msg`Try again in ${hourCount} hours.`
    : msg`Try again in ${plural(minuteCount, { one: '# minute', other: '# minutes' })}.`;
}

export function describeFailure(
  failure: SignInFailure,
  refusalMessages: RefusalMessages = {},
): FailureMessage {
  if (failure.kind !== 'refused') return MESSAGES_BY_KIND[failure.kind];
  if (failure.code === 'rate_limited') {
    return {
      title: msg`Too many attempts`,
      description: describeRetryDelay(failure.retryAfterSeconds),
    };
  }
  return refusalMessages[failure.code] ?? MESSAGES_BY_KIND.refused;
}
