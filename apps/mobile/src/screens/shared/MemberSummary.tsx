import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SearchStore } from '../../stores/SearchStore';
import type { ColorName } from '../../theme';
import { MemberAvatarStack } from './MemberAvatar';

interface MemberSummaryProps {
  search: SearchStore;
  backgroundColor?: ColorName;
}

/** The members' avatars. The enclosing button reads them as a member count. */
export const MemberSummary = observer(function MemberSummary(props: MemberSummaryProps): ReactNode {
  const { t } = useLingui();
  const memberCount = props.search.members.active.length;
  return (
    <View
      role="img"
      aria-label={t`${plural(memberCount, { one: '# member', other: '# members' })}`}
    >
      <MemberAvatarStack {...props} />
    </View>
  );
});
