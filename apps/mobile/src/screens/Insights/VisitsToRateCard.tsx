import { useLingui } from '@lingui/react/macro';
import { listVisitsToRate, MIN_COMPARED_VISITS } from '@property-visit-notes/domain';
import { differenceBy } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListRow } from '../../components';
import { useNow } from '../../hooks/useNow';
import { AddVisitButton } from '../shared/AddVisitButton';
import { VisitThumbnail } from '../shared/VisitThumbnail';
import { ExpandableRows } from './ExpandableRows';
import { InsightCard, type InsightsProps } from './InsightCard';
import { useRateVisit } from './useRateVisit';

/** Says what to rate while too few visits are ranked, when the user's own ratings would help. */
export const VisitsToRateCard = observer(function VisitsToRateCard({
  search,
  insights,
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  const nowMs = useNow();
  const rateVisit = useRateVisit();
  const { ownProfile, selectedProfile } = search;
  const canContribute =
    ownProfile.hasWeights && selectedProfile.memberProfiles.includes(ownProfile);
  if (!canContribute || insights.rankedVisitCount >= MIN_COMPARED_VISITS) return null;

  // "What to check next" already lists the partly rated visits that could come first.
  const visitsToRate = differenceBy(
    listVisitsToRate(ownProfile.rankedVisits, nowMs),
    insights.visitsToCheck,
    ({ visit }) => visit.id,
  );
  if (visitsToRate.length === 0 && insights.visitsToCheck.length > 0) return null;

  return (
    <InsightCard
      title={t`What to rate next`}
      description={t`Once two homes still in the running are rated, you will see which gives the most for its price, and how firm the ranking is.`}
    >
      {visitsToRate.length === 0 ? (
        <AddVisitButton search={search} />
      ) : (
        <ExpandableRows>
          {visitsToRate.map(({ visit, visitScore: { ratedCount, criterionCount } }) => (
            <ListRow
              key={visit.id}
              leading={<VisitThumbnail search={search} visit={visit} />}
              title={visit.addressLabel}
              subtitle={t`${ratedCount} of ${criterionCount} rated`}
              onPress={() => rateVisit(visit)}
            />
          ))}
        </ExpandableRows>
      )}
    </InsightCard>
  );
});
