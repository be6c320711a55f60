import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { computeOverBudgetAmount } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListRow, Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitThumbnail } from '../shared/VisitThumbnail';
import { ExpandableRows } from './ExpandableRows';
import { InsightCard, type ListingProps } from './InsightCard';
import { PriceChart } from './PriceChart';

const MIN_POINT_COUNT = 2;

export const ScoreForPriceCard = observer(function ScoreForPriceCard({
  search,
  listing: { listingType, budget, pricePoints, unrankedVisitCount },
}: ListingProps): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const openVisit = useOpenVisit();
  const homeCount = pricePoints.length;
  if (homeCount < MIN_POINT_COUNT) return null;

  const { goal, currency } = search.record;
  const frontierPoints = pricePoints.filter(({ isOnFrontier }) => isOnFrontier).reverse();
  const frontierCount = frontierPoints.length;
  const affordableCount = pricePoints.filter(
    ({ visit }) => computeOverBudgetAmount(visit, search.record) === null,
  ).length;
  const notes = compact([
    budget !== null && goal !== 'sell' && t`Within budget: ${affordableCount} of ${homeCount}.`,
    unrankedVisitCount > 0 &&
      t`${plural(unrankedVisitCount, {
        one: '# home is not shown: too few ratings, ruled out or no longer available.',
        other: '# homes are not shown: too few ratings, ruled out or no longer available.',
      })}`,
  ]);

  return (
    <InsightCard
      title={listingType === 'rent' ? t`Score for the rent, with charges` : t`Score for the price`}
      description={t`Large dots: nothing cheaper scores as high.`}
    >
      <PriceChart
        points={pricePoints}
        currency={currency}
        budget={budget}
        budgetLabel={goal === 'sell' ? t`My asking price` : t`Budget`}
        summary={t`Chart of score against price for ${homeCount} homes. Nothing cheaper beats ${frontierCount} of them, listed below.`}
      />
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join('\n')}
        </Text>
      )}
      <ExpandableRows>
        {frontierPoints.map(({ visit, price, score }) => {
          const amount = formatPrice({ price, listingType }, currency);
          return (
            <ListRow
              key={visit.id}
              leading={<VisitThumbnail search={search} visit={visit} />}
              title={visit.addressLabel}
              subtitle={t`Scores ${score} for ${amount}`}
              onPress={() => openVisit(visit)}
            />
          );
        })}
      </ExpandableRows>
    </InsightCard>
  );
});
