import { useLingui } from '@lingui/react/macro';

import { useToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { summarizeSync } from './summarizeSync';

/** Returns the action that syncs on request and says how it ended. */
export function useSyncNow(): { run: () => void; isPending: boolean } {
  const { t } = useLingui();
  const stores = useStores();
  const showToast = useToast();
  return useAsyncAction(async (signal) => {
    await stores.sync.sendUnsentData();
    if (!signal.aborted) showToast(t(summarizeSync(stores).title));
  });
}
