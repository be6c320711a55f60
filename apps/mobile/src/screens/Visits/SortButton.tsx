import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { VISIT_SORT_ORDERS, type VisitSortOrder } from '@property-visit-notes/domain';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Button, OptionSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';

const DESCRIPTIONS: Record<VisitSortOrder, MessageDescriptor> = {
  score: msg`Highest first`,
  date: msg`Latest first`,
  price: msg`Cheapest first`,
};

export const SortButton = observer(function SortButton({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels: Record<VisitSortOrder, string> = {
    score: t`Score`,
    date: t`Date`,
    price: search.record.goal === 'rent' ? t`Rent` : t`Price`,
  };
  const sortName = labels[search.preferences.sortOrder];

  return (
    <>
      <Button
        isCompact
        variant="text"
        icon={ArrowDownWideNarrow}
        label={sortName}
        accessibilityLabel={t`Sort by: ${sortName}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t`Sort by`}
        options={VISIT_SORT_ORDERS.map((sortOrder) => ({
          value: sortOrder,
          label: labels[sortOrder],
          description: t(DESCRIPTIONS[sortOrder]),
        }))}
        value={search.preferences.sortOrder}
        onChange={(sortOrder) => save(() => search.updatePreferences({ sortOrder }))}
      />
    </>
  );
});
