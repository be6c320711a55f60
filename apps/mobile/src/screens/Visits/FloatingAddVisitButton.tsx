import { useLingui } from '@lingui/react/macro';
import { MAX_VISITS_PER_SEARCH } from '@property-visit-notes/domain';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { FloatingButton, Sheet, SheetButton } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getAddVisitLabel } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';

export const FloatingAddVisitButton = observer(function FloatingAddVisitButton({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);

  function addVisit(): void {
    if (search.visits.isFull) setIsLimitSheetOpen(true);
    else navigation.push(`/searches/${search.id}/visits/new`);
  }

  return (
    <>
      <FloatingButton
        icon={Plus}
        label={t(getAddVisitLabel(search.record.goal))}
        onPress={addVisit}
      />
      <Sheet
        isOpen={isLimitSheetOpen}
        onClose={() => setIsLimitSheetOpen(false)}
        icon={Archive}
        tone="warning"
        title={t`This search is full`}
        description={t`A search holds up to ${MAX_VISITS_PER_SEARCH} homes. Delete one you no longer need, or start a new search.`}
      >
        <SheetButton label={t`OK`} />
      </Sheet>
    </>
  );
});
