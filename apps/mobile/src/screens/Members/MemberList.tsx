import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Member } from '@property-visit-notes/domain';
import { isNotNil, upperFirst } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { IconButton, ListGroup, ListRow } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { MemberAvatar } from '../shared/MemberAvatar';
import { useMemberName } from '../shared/useMemberName';
import { MemberSheets } from './MemberSheets';

export const MemberList = observer(function MemberList({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  const [menuUserId, setMenuUserId] = useState<string | null>(null);

  function describeMember({ userId, role }: Member): string {
    const visitCount = search.visits.all.length;
    const ratedCount = Object.values(search.ratings.getRatingsByVisitId(userId)).filter((ratings) =>
      Object.values(ratings).some(isNotNil),
    ).length;
    if (visitCount === 0) return role === 'owner' ? t`Owner` : t`Member`;

    const progress =
      search.record.goal === 'sell'
        ? t`rated ${ratedCount} of ${plural(visitCount, { one: '# comparable home', other: '# comparable homes' })}`
        : t`rated ${ratedCount} of ${plural(visitCount, { one: '# visit', other: '# visits' })}`;
    return role === 'owner' ? `${t`Owner`} · ${progress}` : upperFirst(progress);
  }

  return (
    <>
      <ListGroup>
        {search.members.active.map((member) => {
          const { userId, displayName } = member;
          const isUser = userId === search.ownProfile.id;
          const name = getMemberName(userId);
          return (
            <ListRow
              key={userId}
              leading={<MemberAvatar search={search} userId={userId} />}
              title={isUser && displayName ? t`${displayName} (you)` : name}
              subtitle={describeMember(member)}
            >
              {search.isOwner && !isUser && (
                <IconButton
                  icon={Ellipsis}
                  color="textSecondary"
                  label={t`Manage ${name}`}
                  onPress={() => setMenuUserId(userId)}
                />
              )}
            </ListRow>
          );
        })}
      </ListGroup>
      <MemberSheets
        search={search}
        menuUserId={menuUserId}
        onCloseMenu={() => setMenuUserId(null)}
      />
    </>
  );
});
