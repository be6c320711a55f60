import { useLingui } from '@lingui/react/macro';
import { MIN_COMPARED_VISITS, selectComparedVisits } from '@property-visit-notes/domain';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { EmptyState, Screen } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { AddVisitButton } from '../shared/AddVisitButton';
import { ProfilePicker } from '../shared/ProfilePicker';
import { ComparisonTable } from './ComparisonTable';
import { VisitPickerSheet } from './VisitPickerSheet';

interface SectionProps {
  search: SearchStore;
}

export const CompareSection = observer(function CompareSection({
  search,
}: SectionProps): ReactNode {
  const { t } = useLingui();
  const visitCount = search.visits.all.length;
  if (visitCount >= MIN_COMPARED_VISITS) return <VisitComparison key={search.id} search={search} />;

  return (
    <Screen>
      <EmptyState
        icon={Columns3}
        title={visitCount === 0 ? t`Nothing to compare yet` : t`One more to compare`}
        description={
          search.record.goal === 'sell'
            ? t`With two comparable homes, you can see them side by side, criterion by criterion.`
            : t`With two visits, you can see them side by side, criterion by criterion.`
        }
      >
        <AddVisitButton search={search} />
      </EmptyState>
    </Screen>
  );
});

const VisitComparison = observer(function VisitComparison({ search }: SectionProps): ReactNode {
  const { selectedProfile: profile, preferences } = search;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Fixed at opening, so that switching the profile shows the same homes under other tastes.
  const [defaultVisitIds] = useState(() =>
    selectComparedVisits(profile.rankedVisits, null).map(({ visit }) => visit.id),
  );
  const columns = selectComparedVisits(
    profile.rankedVisits,
    preferences.comparedVisitIds ?? defaultVisitIds,
  );
  const comparison = { search, profile, columns };

  return (
    <Screen
      isScrollable={false}
      topBar={search.members.isShared && <ProfilePicker search={search} />}
    >
      <ComparisonTable {...comparison} onChangeVisits={() => setIsPickerOpen(true)} />
      <VisitPickerSheet
        {...comparison}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
});
