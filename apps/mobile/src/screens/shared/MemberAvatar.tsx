import { sortBy } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Avatar, AvatarStack } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import type { ColorName } from '../../theme';

/** The colour follows the joining order, which is the same on every phone. Former members are grey. */
function getAvatarProps(
  search: SearchStore,
  userId: string | null,
): { name: string; colorIndex: number } {
  const { active, byUserId } = search.members;
  const member = userId === null ? undefined : byUserId.get(userId);
  return {
    name: member?.displayName ?? '',
    colorIndex: sortBy(active, ['joinedAt', 'userId']).findIndex((other) => other === member),
  };
}

interface MemberAvatarProps {
  search: SearchStore;
  userId: string | null;
  size?: number;
}

export const MemberAvatar = observer(function MemberAvatar({
  search,
  userId,
  size,
}: MemberAvatarProps): ReactNode {
  return <Avatar {...getAvatarProps(search, userId)} size={size} />;
});

interface MemberAvatarStackProps {
  search: SearchStore;
  /** Defaults to every active member. */
  userIds?: readonly string[];
  backgroundColor?: ColorName;
}

export const MemberAvatarStack = observer(function MemberAvatarStack({
  search,
  userIds = search.members.active.map(({ userId }) => userId),
  backgroundColor,
}: MemberAvatarStackProps): ReactNode {
  const avatars = userIds.map((userId) => getAvatarProps(search, userId));
  return <AvatarStack avatars={avatars} backgroundColor={backgroundColor} />;
});
