import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MAX_MEMBERS_PER_SEARCH } from '@property-visit-notes/domain';
import { MAX_PENDING_INVITATIONS } from '@property-visit-notes/protocol';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useRef } from 'react';

import { Button, Text } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import type { SearchStore } from '../../stores/SearchStore';
import type { RefusalMessages } from '../shared/describeFailure';
import { FailureBanner } from '../shared/FailureBanner';
import type { InvitationsState } from './useInvitations';

const DOUBLE_TAP_INTERVAL_MS = 500;

const REFUSAL_MESSAGES: RefusalMessages = {
  limit_exceeded: {
    title: msg`Too many pending invitations`,
    description: msg`A search has at most ${MAX_PENDING_INVITATIONS}. Share or revoke one of them.`,
  },
};

interface InviteButtonProps {
  search: SearchStore;
  invitations: InvitationsState;
}

export const InviteButton = observer(function InviteButton({
  search,
  invitations,
}: InviteButtonProps): ReactNode {
  const { t } = useLingui();
  const { sharing, sync } = useStores();
  const hasInvitedSomeone = search.members.isShared || Boolean(invitations.pending?.length);
  const isFull = search.members.active.length >= MAX_MEMBERS_PER_SEARCH;
  const lockedUntilMsRef = useRef(0);

  const creation = useRequest(async () => {
    const result = await sharing.createInvitation(search.id);
    if (result.ok) invitations.addInvitation(result.value);
    return result;
  });

  // `creation` ignores a tap only while pending, and the server can answer between two taps.
  function createInvitation(): void {
    const nowMs = performance.now();
    if (nowMs < lockedUntilMsRef.current) return;
    lockedUntilMsRef.current = nowMs + DOUBLE_TAP_INTERVAL_MS;
    creation.run();
  }

  return (
    <>
      {creation.failure && (
        <FailureBanner failure={creation.failure} refusalMessages={REFUSAL_MESSAGES} />
      )}
      {isFull && (
        <Text variant="caption" color="textSecondary" align="center">
          {t`A search has at most ${MAX_MEMBERS_PER_SEARCH} members. Revoke someone’s access to make room.`}
        </Text>
      )}
      <Button
        icon={UserPlus}
        label={hasInvitedSomeone ? t`Invite someone else` : t`Create an invitation`}
        isDisabled={isFull || !sync.runner.canSync}
        isLoading={creation.isPending}
        onPress={createInvitation}
      />
    </>
  );
});
