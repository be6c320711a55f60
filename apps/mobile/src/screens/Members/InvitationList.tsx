import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  LoadingState,
  useScrollToView,
  type ViewInstance,
} from '../../components';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { FailureBanner } from '../shared/FailureBanner';
import { SectionHeading } from '../shared/SectionHeading';
import { InvitationCard } from './InvitationCard';
import type { InvitationsState } from './useInvitations';

interface InvitationListProps {
  searchTitle: string;
  invitations: InvitationsState;
}

export function InvitationList({ searchTitle, invitations }: InvitationListProps): ReactNode {
  const { t } = useLingui();
  const scrollToView = useScrollToView();
  const listRef = useRef<ViewInstance>(null);
  const { pending, createdId, removeInvitation } = invitations;
  const invitationCount = pending?.length ?? 0;

  // Below a long list of members, a new invitation would be out of view.
  useEffect(() => {
    if (createdId) scrollToView(listRef.current);
  }, [createdId, scrollToView]);

  return (
    <>
      <LoadStatus invitations={invitations} />
      {invitationCount > 0 && (
        <View ref={listRef} collapsable={false} style={styles.list}>
          <SectionHeading
            title={t`${plural(invitationCount, { one: 'Pending invitation', other: 'Pending invitations' })}`}
          />
          {pending?.map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              searchTitle={searchTitle}
              onRevoked={() => removeInvitation(invitation.id)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const LoadStatus = observer(function LoadStatus({
  invitations,
}: Pick<InvitationListProps, 'invitations'>): ReactNode {
  const { t } = useLingui();
  const { status } = useStores().sync;
  const { pending, loadFailure, reloadInvitations } = invitations;

  if (status === 'sessionExpired') return <FailureBanner failure={{ kind: status }} />;
  if (status === 'offline') {
    return (
      <Banner
        icon={CloudOff}
        tone="warning"
        title={t`Offline`}
        description={t`You need a connection to see invitations, invite someone or revoke access.`}
      />
    );
  }
  if (loadFailure) {
    return (
      <FailureBanner failure={loadFailure}>
        <Button
          isCompact
          variant="text"
          label={t`Reload the invitations`}
          onPress={reloadInvitations}
        />
      </FailureBanner>
    );
  }
  if (pending) return null;
  return (
    <Card>
      <LoadingState label={t`Loading the invitations…`} />
    </Card>
  );
});

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
