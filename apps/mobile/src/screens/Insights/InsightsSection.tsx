import { useLingui } from '@lingui/react/macro';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';

import { EmptyState, Screen } from '../../components';
import type { SearchStore } from '../../stores/SearchStore';
import { AddVisitButton } from '../shared/AddVisitButton';
import { NoScoresNotice } from '../shared/NoScoresNotice';
import { ProfilePicker } from '../shared/ProfilePicker';
import { DisagreementsCard } from './DisagreementsCard';
import { FirstChoiceCard } from './FirstChoiceCard';
import { GapBreakdownCard } from './GapBreakdownCard';
import { MarketGapCard } from './MarketGapCard';
import { ScoreForPriceCard } from './ScoreForPriceCard';
import { SellerEstimateCard } from './SellerEstimateCard';
import { TypicalHomeCard } from './TypicalHomeCard';
import { useInsights } from './useInsights';
import { VisitsToCheckCard } from './VisitsToCheckCard';
import { VisitsToRateCard } from './VisitsToRateCard';

/** Each card renders nothing unless it has something true to say. */
export const InsightsSection = observer(function InsightsSection({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  const { t } = useLingui();
  const insights = useInsights(search);

  if (search.visits.all.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={ChartScatter}
          title={t`No insights yet`}
          description={
            search.record.goal === 'sell'
              ? t`Add a few comparable homes to see what their prices suggest for yours.`
              : t`Rate a few visits to see how far the market is from your ideal, and which home gives the most for its price.`
          }
        >
          <AddVisitButton search={search} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <ProfilePicker search={search} />
      <NoScoresNotice search={search} />
      {insights && (
        <>
          <SellerEstimateCard search={search} insights={insights} />
          <MarketGapCard search={search} insights={insights} />
          <VisitsToRateCard search={search} insights={insights} />
          <GapBreakdownCard search={search} insights={insights} />
          {insights.listings.map((listing) => (
            <Fragment key={listing.listingType}>
              <TypicalHomeCard search={search} listing={listing} />
              <ScoreForPriceCard search={search} listing={listing} />
            </Fragment>
          ))}
          <DisagreementsCard search={search} insights={insights} />
          <FirstChoiceCard search={search} insights={insights} />
          <VisitsToCheckCard search={search} insights={insights} />
        </>
      )}
    </Screen>
  );
});
