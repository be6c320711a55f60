import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { ListGroup } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { CriterionRow } from './CriterionRow';
import { type CriterionSheetName, CriterionSheets } from './CriterionSheets';

/** The rows keep the members' order: sorting by weight would move a slider during its drag. */
export const CriterionList = observer(function CriterionList({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<CriterionSheetName | null>(null);
  const selectedCriterion = search.criteria.all.find(({ id }) => id === selectedId);

  function openMenu(criterionId: string): void {
    setSelectedId(criterionId);
    setOpenSheet('menu');
  }

  return (
    <>
      <ListGroup>
        {search.criteria.all.map((criterion) => (
          <CriterionRow
            key={criterion.id}
            search={search}
            criterion={criterion}
            onOpenMenu={() => openMenu(criterion.id)}
          />
        ))}
      </ListGroup>
      {selectedCriterion && (
        <CriterionSheets
          key={selectedCriterion.id}
          search={search}
          criterion={selectedCriterion}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
        />
      )}
    </>
  );
});
