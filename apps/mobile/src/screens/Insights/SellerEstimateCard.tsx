import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { SellerEstimate } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/formatters';
import { InsightCard, type InsightsProps } from './InsightCard';

type ImpliedPrices = NonNullable<SellerEstimate['impliedPrices']>;

export const SellerEstimateCard = observer(function SellerEstimateCard({
  search,
  insights: { sellerEstimate },
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatPricePerM2, formatArea } = useFormatters();
  const navigation = useAppNavigation();
  if (!sellerEstimate) return null;

  const { homeCount, medianPricePerM2, trimmedCount, impliedPrices } = sellerEstimate;
  const { currency, budget, targetArea } = search.record;

  function describeRange({ low, high }: ImpliedPrices, areaM2: number): string {
    const area = formatArea(areaM2);
    const lowPrice = formatMoney(low, currency);
    const highPrice = formatMoney(high, currency);
    return low === high
      ? t`For ${area}, that makes about ${lowPrice}`
      : t`For ${area}, they suggest ${lowPrice} to ${highPrice}`;
  }

  function describeAskingPrice({ low, high }: ImpliedPrices): string | undefined {
    if (budget === null) return undefined;
    const askingPrice = formatMoney(budget, currency);
    if (budget > high) return t`Your asking price of ${askingPrice} is above that.`;
    if (budget < low) return t`Your asking price of ${askingPrice} is below that.`;
    return t`Your asking price of ${askingPrice} is in line with that.`;
  }

  const notes = compact([
    impliedPrices &&
      trimmedCount > 0 &&
      t`${plural(trimmedCount, {
        one: 'The range leaves out the lowest and the highest price per m².',
        other: 'The range leaves out the # lowest and the # highest prices per m².',
      })}`,
    t`These are asking prices: homes may sell for less.`,
  ]);

  return (
    <InsightCard
      title={t`What comparable homes ask`}
      description={t`${plural(homeCount, { one: 'From # home for sale so far.', other: 'The middle value of # homes for sale.' })}`}
    >
      <Text variant="largeTitle">{formatPricePerM2(medianPricePerM2, currency)}</Text>
      {impliedPrices && targetArea !== null && (
        <Banner
          icon={Tag}
          title={describeRange(impliedPrices, targetArea)}
          description={describeAskingPrice(impliedPrices)}
        />
      )}
      {!impliedPrices && search.isOwner && (
        <Banner
          icon={Ruler}
          title={t`Add your home’s area to get a price range`}
          onPress={() => navigation.push(`/searches/${search.id}/edit`)}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {notes.join(' ')}
      </Text>
    </InsightCard>
  );
});
