import { useLingui } from '@lingui/react/macro';

import { EVERYONE_PROFILE_ID } from '../../stores/ScoreProfile';
import type { SearchStore } from '../../stores/SearchStore';

/**
 * Returns a function that names a user id or a profile id; null is a deleted account.
 * It reads observables, so call it from an observer.
 */
export function useMemberName(search: SearchStore): (userId: string | null) => string {
  const { t } = useLingui();

  return (userId) => {
    if (userId === EVERYONE_PROFILE_ID) return t`Everyone`;
    if (userId === search.ownProfile.id) return t`Me`;
    const member = userId === null ? undefined : search.members.byUserId.get(userId);
    if (!member) return t`Former member`;
    return member.displayName || t`A relative`;
  };
}
