import type { VisitFilter } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { Screen } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { FloatingAddVisitButton } from './FloatingAddVisitButton';
import { NoVisits } from './NoVisits';
import { VisitFilterBar } from './VisitFilterBar';
import { VisitList } from './VisitList';

export const VisitsSection = observer(function VisitsSection({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const [filter, setFilter] = useState<VisitFilter | null>(null);
  // Deferred, so that a keystroke reaches the field before the list renders its new rows.
  const listFilter = useDeferredValue(filter);
  if (search.visits.all.length === 0) return <NoVisits search={search} />;

  return (
    <Screen
      isScrollable={false}
      topBar={
        filter && (
          <VisitFilterBar
            search={search}
            filter={filter}
            onChange={setFilter}
            onClose={() => setFilter(null)}
          />
        )
      }
    >
      <VisitList search={search} filter={listFilter} onFilterChange={setFilter} />
      {filter === null && <FloatingAddVisitButton search={search} />}
    </Screen>
  );
});
