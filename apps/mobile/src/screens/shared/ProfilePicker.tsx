import { useLingui } from '@lingui/react/macro';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components';
import { useSave } from '../../hooks/useSave';
import { EVERYONE_PROFILE_ID } from '../../stores/ScoreProfile';
import type { SearchStore } from '../../stores/SearchStore';
import { MemberAvatar } from './MemberAvatar';
import { useMemberName } from './useMemberName';

/** Chooses whose scores the search shows. Renders nothing in a search with one member. */
export const ProfilePicker = observer(function ProfilePicker({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const getMemberName = useMemberName(search);
  if (!search.members.isShared) return null;

  const profileIds = [...search.members.active.map(({ userId }) => userId), EVERYONE_PROFILE_ID];
  return (
    <ChipRow label={t`Whose scores to show`}>
      {profileIds.map((profileId) => {
        const isEveryone = profileId === EVERYONE_PROFILE_ID;
        const hasAvatar = !isEveryone && profileId !== search.ownProfile.id;
        return (
          <Chip
            key={profileId}
            label={getMemberName(profileId)}
            icon={isEveryone ? Users : undefined}
            leading={hasAvatar && <MemberAvatar search={search} userId={profileId} size={20} />}
            isSelected={profileId === search.selectedProfile.id}
            onPress={() => save(() => search.updatePreferences({ profileId }))}
          />
        );
      })}
    </ChipRow>
  );
});
