import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../../hooks/useStores';
import type { SearchStore } from '../../stores/SearchStore';
import { MissingScreen } from './MissingScreen';
import { useRecordPresence } from './useRecordPresence';

interface SearchGuardProps {
  searchId: string;
  children: (search: SearchStore) => ReactNode;
}

export const SearchGuard = observer(function SearchGuard({
  searchId,
  children,
}: SearchGuardProps): ReactNode {
  const { t } = useLingui();
  const search = useStores().notebook.getSearch(searchId);
  const presence = useRecordPresence(searchId, search !== undefined);

  if (search) return children(search);
  if (presence === 'removing') return null;
  return (
    <MissingScreen
      title={presence === 'removed' ? t`This search was removed` : t`Search not found`}
      description={t`It was deleted, or you no longer have access to it.`}
      exitLabel={t`Back to my searches`}
      exitHref="/"
    />
  );
});
