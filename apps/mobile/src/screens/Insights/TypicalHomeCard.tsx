import { useLingui } from '@lingui/react/macro';
import { round } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { InsightCard, type ListingProps } from './InsightCard';

/** The median price and area, against the budget and the target area. */
export const TypicalHomeCard = observer(function TypicalHomeCard({
  search,
  listing: { listingType, budget, typicalHome },
}: ListingProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney, formatPrice, formatArea } = useFormatters();
  if (!typicalHome) return null;

  const { goal, currency, targetArea } = search.record;
  const { homeCount } = typicalHome;
  const price = round(typicalHome.medianPrice);
  const areaM2 = round(typicalHome.medianAreaM2, 1);
  const isSelling = goal === 'sell';
  const isRental = listingType === 'rent';

  function describePriceDifference(difference: number): string {
    const amount = formatMoney(Math.abs(difference), currency);
    if (difference === 0) return isSelling ? t`Same as your asking price` : t`Right on budget`;
    if (difference > 0)
      return isSelling ? t`${amount} above your asking price` : t`${amount} over budget`;
    return isSelling ? t`${amount} below your asking price` : t`${amount} under budget`;
  }

  function describeAreaDifference(difference: number): string {
    const area = formatArea(Math.abs(difference));
    if (difference === 0) return isSelling ? t`Same as your home` : t`Right on target`;
    if (difference > 0)
      return isSelling ? t`${area} more than your home` : t`${area} above your target`;
    return isSelling ? t`${area} less than your home` : t`${area} below your target`;
  }

  return (
    <InsightCard
      title={isRental ? t`The typical rental` : t`The typical home for sale`}
      description={t`The middle values of ${homeCount} homes.`}
    >
      <View style={styles.figures}>
        <Figure
          label={isRental ? t`Rent with charges` : t`Price`}
          value={formatPrice({ price, listingType }, currency)}
          comparison={budget === null ? null : describePriceDifference(round(price - budget))}
        />
        <Figure
          label={t`Area`}
          value={formatArea(areaM2)}
          comparison={
            targetArea === null ? null : describeAreaDifference(round(areaM2 - targetArea, 2))
          }
        />
      </View>
    </InsightCard>
  );
});

interface FigureProps {
  label: string;
  value: string;
  comparison: string | null;
}

function Figure({ label, value, comparison }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" weight="medium" color="textSecondary">
        {label}
      </Text>
      <Text variant="price">{value}</Text>
      {comparison ? <Text variant="caption">{comparison}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.md,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
