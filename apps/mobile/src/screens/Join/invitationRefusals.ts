import { msg } from '@lingui/core/macro';
import { INVITATION_LIFETIME_DAYS, MAX_MEMBERS_PER_SEARCH } from '@property-visit-notes/domain';

import type { RefusalMessages } from '../shared/describeFailure';

export const INVITATION_REFUSALS: RefusalMessages = {
  invitation_expired: {
    title: msg`Invitation expired`,
    description: msg`A code works for ${INVITATION_LIFETIME_DAYS} days. Ask your relative for a new one.`,
  },
  invitation_used: {
    title: msg`Invitation already used`,
    description: msg`Each code is for one person. Ask your relative for your own.`,
  },
  invitation_revoked: {
    title: msg`Invitation revoked`,
    description: msg`The owner of the search cancelled this code. Ask them for a new one.`,
  },
  invitation_not_found: {
    title: msg`Invitation not found`,
    description: msg`Check the code against the message you received.`,
  },
  limit_exceeded: {
    title: msg`This search is full`,
    description: msg`It already has ${MAX_MEMBERS_PER_SEARCH} members. Your code will work once someone leaves.`,
  },
};
