import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '../../components';
import { getVisitCountLabel } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';
import { AddVisitButton } from '../shared/AddVisitButton';
import { SyncBanner } from '../shared/SyncBanner';
import { DraftRows } from './DraftRows';

export const NoVisits = observer(function NoVisits({ search }: { search: SearchStore }): ReactNode {
  const { t } = useLingui();
  const { goal } = search.record;
  return (
    <Screen>
      <SyncBanner />
      <DraftRows search={search} />
      <EmptyState
        title={t(getVisitCountLabel(goal, 0))}
        description={
          goal === 'sell'
            ? t`Note the homes for sale around yours, and see where your asking price stands.`
            : t`Note the facts, take photos and rate each home. Your ranking builds itself.`
        }
      >
        <AddVisitButton search={search} />
      </EmptyState>
    </Screen>
  );
});
