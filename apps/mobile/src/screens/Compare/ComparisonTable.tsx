import { useLingui } from '@lingui/react/macro';
import { hasMixedListingTypes } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, Row, Text } from '../../components';
import { DEFAULT_MAX_FONT_SCALE } from '../../components/Text';
import { useFormatters } from '../../i18n/formatters';
import { createThemedStyles, SPACING } from '../../theme';
import { NoScoresNotice } from '../shared/NoScoresNotice';
import { ChangeVisitsButton } from './ChangeVisitsButton';
import type { Comparison } from './Comparison';
import { CriterionRows } from './CriterionRows';
import { FactRows } from './FactRows';
import { FailedMustHavesCard } from './FailedMustHavesCard';
import { LeadBanner } from './LeadBanner';
import { ListingLinkRow } from './ListingLinkRow';
import { ScoreRows } from './ScoreRows';
import { TableHeader } from './TableHeader';
import { computeTableLayout, TABLE_PADDING } from './tableLayout';
import { BestMark } from './TableRow';
import { PinnedView, TableScrollView } from './TableScrollView';

interface ComparisonTableProps extends Comparison {
  onChangeVisits: () => void;
}

export const ComparisonTable = observer(function ComparisonTable({
  onChangeVisits,
  ...comparison
}: ComparisonTableProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { search, columns } = comparison;
  const { goal, currency } = search.record;
  const visits = columns.map(({ visit }) => visit);
  const layout = computeTableLayout({
    windowWidth: width,
    fontScale: Math.min(fontScale, DEFAULT_MAX_FONT_SCALE),
    columnCount: columns.length,
    longestPriceLength: Math.max(...visits.map(({ price }) => formatMoney(price, currency).length)),
  });
  const rowsCardStyle = layout.isStacked ? styles.stackedRowsCard : styles.rowsCard;
  const changeButton = <ChangeVisitsButton goal={goal} onPress={onChangeVisits} />;

  return (
    <TableScrollView
      // Resets the sideways offset, which a narrower table could not scroll back from.
      key={layout.tableWidth}
      layout={layout}
      intro={
        <>
          <NoScoresNotice search={search} />
          {layout.isStacked && changeButton}
        </>
      }
      header={
        <View style={styles.headerBackdrop}>
          <Card isPadded={false} style={styles.headerCard}>
            <TableHeader {...comparison} corner={changeButton} />
          </Card>
        </View>
      }
    >
      <View style={styles.blocks}>
        <Card isPadded={false} style={[rowsCardStyle, styles.joinedToHeader]}>
          <CriterionRows {...comparison} />
          <ScoreRows {...comparison} />
        </Card>
        <LeadBanner {...comparison} />
        <Card isPadded={false} style={rowsCardStyle}>
          <FactRows {...comparison} />
          <ListingLinkRow {...comparison} />
        </Card>
        <FailedMustHavesCard {...comparison} />
        <PinnedView>
          <Row>
            <BestMark />
            <Text variant="caption" color="textSecondary" style={styles.legendText}>
              {hasMixedListingTypes(visits)
                ? t`Best in its row. Sale prices and rents are not compared.`
                : t`Best in its row`}
            </Text>
          </Row>
        </PinnedView>
      </View>
    </TableScrollView>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // Hides the rows that scroll behind the header's rounded corners.
  headerBackdrop: { paddingTop: SPACING.sm, backgroundColor: colors.background },
  headerCard: { padding: TABLE_PADDING, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  rowsCard: { padding: TABLE_PADDING },
  // The last row's divider stands in for the bottom border.
  stackedRowsCard: { paddingHorizontal: TABLE_PADDING, borderBottomWidth: 0 },
  joinedToHeader: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  blocks: { gap: SPACING.md },
  legendText: { flex: 1 },
}));
