import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { roundScore } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListRow } from '../../components';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitThumbnail } from '../shared/VisitThumbnail';
import { ExpandableRows } from './ExpandableRows';
import { InsightCard, type InsightsProps } from './InsightCard';
import { useRateVisit } from './useRateVisit';

export const VisitsToCheckCard = observer(function VisitsToCheckCard({
  search,
  insights: { visitsToCheck },
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  const openVisit = useOpenVisit();
  const rateVisit = useRateVisit();
  if (visitsToCheck.length === 0) return null;

  return (
    <InsightCard
      title={t`What to check next`}
      description={t`Partly rated, and could still come first.`}
    >
      <ExpandableRows>
        {visitsToCheck.map(({ visit, highestPossibleScore, missingRatingCount, userIds }) => {
          const score = roundScore(highestPossibleScore);
          // A member can complete their own ratings only.
          const canRate = userIds.includes(search.ownProfile.id);
          return (
            <ListRow
              key={visit.id}
              leading={<VisitThumbnail search={search} visit={visit} />}
              title={visit.addressLabel}
              subtitle={t`${plural(missingRatingCount, { one: '# rating missing', other: '# ratings missing' })}, could reach ${score}`}
              onPress={() => (canRate ? rateVisit(visit) : openVisit(visit))}
            />
          );
        })}
      </ExpandableRows>
    </InsightCard>
  );
});
