import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { SearchStore } from '../stores/SearchStore';

/** Names a member for a reader outside the app: the user is "Me" only without a display name. */
export function getExportedName(search: SearchStore, userId: string, i18n: I18n): string {
  const fallbackName = userId === search.ownProfile.id ? msg`Me` : msg`A relative`;
  return search.members.byUserId.get(userId)?.displayName || i18n._(fallbackName);
}
