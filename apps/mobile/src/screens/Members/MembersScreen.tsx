import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { EmptyState, ListGroup, ListRow, Screen, Text } from '../../components';
import { useStores } from '../../hooks/useStores';
import type { SearchStore } from '../../stores/SearchStore';
import { LeaveSearchSheet } from '../shared/LeaveSearchSheet';
import { ScreenHeader } from '../shared/ScreenHeader';
import { SearchGuard } from '../shared/SearchGuard';
import { SignInButton } from '../shared/SignInButton';
import { useMemberName } from '../shared/useMemberName';
import { InvitationList } from './InvitationList';
import { InviteButton } from './InviteButton';
import { MemberList } from './MemberList';
import { useInvitations } from './useInvitations';

interface ViewProps {
  search: SearchStore;
}

export const MembersScreen = observer(function MembersScreen({
  searchId,
}: {
  searchId: string;
}): ReactNode {
  const { t } = useLingui();
  const { isSignedIn } = useStores().device;

  function renderView(search: SearchStore): ReactNode {
    if (!isSignedIn) return <LockedView />;
    return search.isOwner ? <OwnerView search={search} /> : <RelativeView search={search} />;
  }

  return (
    <SearchGuard searchId={searchId}>
      {(search) => (
        <>
          <ScreenHeader title={t`Members`} />
          {renderView(search)}
        </>
      )}
    </SearchGuard>
  );
});

function LockedView(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title={t`Sign in to share this search`}
        description={t`Relatives see every visit, and set their own priorities and ratings.`}
      >
        <SignInButton />
      </EmptyState>
    </Screen>
  );
}

const OwnerView = observer(function OwnerView({ search }: ViewProps): ReactNode {
  const { t } = useLingui();
  const { account } = useStores();
  const invitations = useInvitations(search);
  const isAlone = !search.members.isShared && invitations.pending?.length === 0;
  const explanation = t`Relatives see every visit, and set their own priorities and ratings.`;

  return (
    <Screen
      bottomBar={
        account.isSessionExpired ? (
          <SignInButton />
        ) : (
          <InviteButton search={search} invitations={invitations} />
        )
      }
    >
      <MemberList search={search} />
      <InvitationList searchTitle={search.record.title} invitations={invitations} />
      {isAlone ? (
        <EmptyState title={t`Decide together`} description={explanation} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {explanation}
        </Text>
      )}
    </Screen>
  );
});

const RelativeView = observer(function RelativeView({ search }: ViewProps): ReactNode {
  const { t } = useLingui();
  const [isLeaveOpen, setIsLeaveOpen] = useState(false);
  const ownerName = useMemberName(search)(search.record.ownerId);

  return (
    <Screen>
      <MemberList search={search} />
      <Text
        variant="caption"
        color="textSecondary"
      >{t`To invite someone else, ask ${ownerName}.`}</Text>
      <ListGroup>
        <ListRow
          isDestructive
          icon={LogOut}
          title={t`Leave search`}
          onPress={() => setIsLeaveOpen(true)}
        />
      </ListGroup>
      <LeaveSearchSheet
        search={search}
        isOpen={isLeaveOpen}
        onClose={() => setIsLeaveOpen(false)}
      />
    </Screen>
  );
});
