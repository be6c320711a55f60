import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import type { UnsentCounts } from '../../stores/AccountStore';
import { getPhotoCountLabel } from '../SyncStatus/getPhotoCountLabel';
import { ActionProgress } from './ActionProgress';

interface SignOutSheetsProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Confirms signing out, shows the last sync's progress, and asks again if something is unsent. */
export function SignOutSheets(sheetProps: SignOutSheetsProps): ReactNode {
  const { t } = useLingui();
  const { formatList } = useFormatters();
  const { account } = useStores();
  const [unsentCounts, setUnsentCounts] = useState<UnsentCounts | null>(null);

  const signOut = useAsyncAction(async () => {
    if ((await account.signOut()) === 'hasUnsentData') setUnsentCounts(account.unsentCounts);
  });
  const forceSignOut = useAsyncAction(() => account.forceSignOut());

  function describeLoss({ changeCount, draftCount, photoCount }: UnsentCounts): string {
    const unsentItems = formatList(
      compact([
        changeCount > 0 && t`${plural(changeCount, { one: '# change', other: '# changes' })}`,
        draftCount > 0 && t`${plural(draftCount, { one: '# draft', other: '# drafts' })}`,
        photoCount > 0 && t(getPhotoCountLabel(photoCount)),
      ]),
    );
    return t`If you sign out now, you will lose what is on this phone only: ${unsentItems}.`;
  }

  return (
    <>
      {signOut.isPending && <ActionProgress label={t`Sending your last changes…`} />}
      <ConfirmSheet
        {...sheetProps}
        icon={LogOut}
        title={t`Sign out?`}
        description={t`Your searches will be removed from this phone. They stay in your account.`}
        confirmLabel={t`Sync and sign out`}
        onConfirm={signOut.run}
      />
      <ConfirmSheet
        isOpen={unsentCounts !== null}
        onClose={() => setUnsentCounts(null)}
        icon={TriangleAlert}
        title={t`Not everything was sent`}
        description={unsentCounts ? describeLoss(unsentCounts) : undefined}
        confirmLabel={t`Sign out and lose it`}
        onConfirm={forceSignOut.run}
      />
    </>
  );
}
