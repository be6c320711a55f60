import { useLingui } from '@lingui/react/macro';
import { formatInvitationCode, type Invitation } from '@property-visit-notes/domain';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactNode, useState } from 'react';

import { Button, ConfirmSheet } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import { FailureBanner } from '../shared/FailureBanner';

interface RevokeInvitationButtonProps {
  invitation: Invitation;
  onRevoked: () => void;
}

export function RevokeInvitationButton({
  invitation,
  onRevoked,
}: RevokeInvitationButtonProps): ReactNode {
  const { t } = useLingui();
  const { sharing } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const code = formatInvitationCode(invitation.code);

  const revocation = useRequest(async () => {
    const result = await sharing.revokeInvitation(invitation.searchId, invitation.id);
    if (result.ok) onRevoked();
    return result;
  });

  return (
    <>
      {revocation.failure && <FailureBanner failure={revocation.failure} />}
      <Button
        isCompact
        variant="destructiveText"
        label={t`Revoke invitation`}
        isLoading={revocation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Ban}
        title={t`Revoke this invitation?`}
        description={t`The code ${code} and its link will stop working.`}
        confirmLabel={t`Revoke`}
        onConfirm={revocation.run}
      />
    </>
  );
}
