import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { SearchStore } from '../../stores/SearchStore';
import { MissingScreen } from './MissingScreen';
import { SearchGuard } from './SearchGuard';
import { useRecordPresence } from './useRecordPresence';

interface VisitGuardProps {
  searchId: string;
  visitId: string;
  children: (search: SearchStore, visit: Visit) => ReactNode;
}

export function VisitGuard({ searchId, ...resolverProps }: VisitGuardProps): ReactNode {
  return (
    <SearchGuard searchId={searchId}>
      {(search) => <VisitResolver search={search} {...resolverProps} />}
    </SearchGuard>
  );
}

interface VisitResolverProps extends Omit<VisitGuardProps, 'searchId'> {
  search: SearchStore;
}

const VisitResolver = observer(function VisitResolver({
  search,
  visitId,
  children,
}: VisitResolverProps): ReactNode {
  const { t } = useLingui();
  const visit = search.visits.byId.get(visitId);
  const presence = useRecordPresence(visitId, visit !== undefined);

  if (visit) return children(search, visit);
  if (presence === 'removing') return null;
  return (
    <MissingScreen
      title={presence === 'removed' ? t`This visit was deleted` : t`Visit not found`}
      description={t`It is no longer part of this search.`}
      exitLabel={t`Back to the visits`}
      exitHref={`/searches/${search.id}`}
    />
  );
});
