import { useLingui } from '@lingui/react/macro';
import { isVisitEligible, shortenAddress } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../components';
import { VISIT_STATUS_LABELS } from '../../i18n/labels';
import { RADIUS, SPACING } from '../../theme';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitCover } from '../shared/VisitCover';
import type { Comparison } from './Comparison';
import { CELL_MARGIN } from './TableRow';
import { useTableLayout } from './TableScrollView';

interface TableHeaderProps extends Comparison {
  /** Shown above the label column, when the table has one. */
  corner: ReactNode;
}

export function TableHeader({ search, columns, corner }: TableHeaderProps): ReactNode {
  const { t } = useLingui();
  const openVisit = useOpenVisit();
  const { isStacked, hasWideColumns, labelWidth, columnWidth } = useTableLayout();
  const visits = columns.map(({ visit }) => visit);

  return (
    <View style={styles.header}>
      {!isStacked && <View style={[styles.corner, { width: labelWidth }]}>{corner}</View>}
      {visits.map((visit) => (
        <Touchable
          key={visit.id}
          onPress={() => openVisit(visit)}
          style={[styles.column, { width: columnWidth }]}
        >
          <VisitCover
            search={search}
            visit={visit}
            style={[styles.cover, !isVisitEligible(visit) && styles.dimmed]}
          />
          <Text
            variant="small"
            weight="semibold"
            align="center"
            numberOfLines={3}
            style={isStacked && !hasWideColumns && styles.condensed}
          >
            {shortenAddress(visit, visits)}
          </Text>
          {!isVisitEligible(visit) && (
            <Text variant="small" color="textSecondary" align="center">
              {t(VISIT_STATUS_LABELS[visit.status])}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  corner: { justifyContent: 'center' },
  column: { gap: SPACING.xs, padding: CELL_MARGIN },
  cover: { height: 48, borderRadius: RADIUS.input },
  dimmed: { opacity: 0.5 },
  // Fits a word of about twelve letters on one line of the narrowest column.
  condensed: { letterSpacing: -0.4 },
});
