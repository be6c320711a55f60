import { useLingui } from '@lingui/react/macro';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet, MenuItem, MenuSheet, useToast } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStores } from '../../hooks/useStores';
import type { SearchStore } from '../../stores/SearchStore';
import { describeFailure } from '../shared/describeFailure';
import { useMemberName } from '../shared/useMemberName';

interface MemberSheetsProps {
  search: SearchStore;
  /** The member whose menu is open. */
  menuUserId: string | null;
  onCloseMenu: () => void;
}

/** The owner's menu for a member, and the confirmation of revoking their access. */
export const MemberSheets = observer(function MemberSheets({
  search,
  menuUserId,
  onCloseMenu,
}: MemberSheetsProps): ReactNode {
  const { t } = useLingui();
  const { sharing } = useStores();
  const showToast = useToast();
  const getMemberName = useMemberName(search);
  const [userIdToRevoke, setUserIdToRevoke] = useState<string | null>(null);
  const name = getMemberName(userIdToRevoke);

  const revocation = useRequest(async (_signal, userId: string) => {
    showToast(t`Revoking access…`);
    const result = await sharing.revokeMember(search.id, userId);
    if (result.ok) {
      showToast(t`${name} no longer has access.`);
    } else {
      const advice = t(describeFailure(result.failure).description);
      showToast(t`Access couldn’t be revoked. ${advice}`);
    }
    return result;
  });

  return (
    <>
      <MenuSheet
        isOpen={menuUserId !== null}
        onClose={onCloseMenu}
        title={getMemberName(menuUserId)}
      >
        <MenuItem
          isDestructive
          icon={UserMinus}
          label={t`Revoke access`}
          onPress={() => setUserIdToRevoke(menuUserId)}
        />
      </MenuSheet>
      <ConfirmSheet
        isOpen={userIdToRevoke !== null}
        onClose={() => setUserIdToRevoke(null)}
        icon={UserMinus}
        title={t`Revoke access for ${name}?`}
        description={t`The search will leave their phone at its next sync, and their ratings will be hidden. The visits they added stay.`}
        confirmLabel={t`Revoke`}
        onConfirm={() => userIdToRevoke && revocation.run(userIdToRevoke)}
      />
    </>
  );
});
