import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ConfirmSheet, useToast } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import type { SearchStore } from '../../stores/SearchStore';

interface LeaveSearchSheetProps {
  search: SearchStore;
  isOpen: boolean;
  onClose: () => void;
}

export const LeaveSearchSheet = observer(function LeaveSearchSheet({
  search,
  ...sheetProps
}: LeaveSearchSheetProps): ReactNode {
  const { t } = useLingui();
  const { sharing } = useStores();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { title } = search.record;

  const leaveSearch = useAsyncAction(async () => {
    showToast(t`Leaving the search…`);
    const result = await sharing.leaveSearch(search.id);
    if (result.ok) {
      showToast(t`You left “${title}”.`);
      navigation.dismissTo('/');
    } else if (result.failure.kind === 'sessionExpired') {
      showToast(t`Sign in again to leave this search.`);
    } else {
      showToast(t`You are still a member. Check your connection and try again.`);
    }
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      icon={LogOut}
      title={t`Leave “${title}”?`}
      description={t`The search and your drafts in it will be removed from this phone. The others keep the visits you added. To come back, you will need a new invitation.`}
      confirmLabel={t`Leave`}
      onConfirm={leaveSearch.run}
    />
  );
});
