import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../components';
import { type ColorName, createThemedStyles, RADIUS, SPACING } from '../../theme';
import { PinnedView, useTableLayout } from './TableScrollView';

export const CELL_MARGIN = 2;

export interface TableCell {
  visit: Visit;
  text?: string;
  /** Drawn after `text`. */
  graphic?: ReactNode;
  /** Replaces `text` and `graphic` for screen readers. */
  accessibilityText?: string;
  caption?: string;
  captionColor?: ColorName;
  /** Makes the cell a link. */
  onPress?: () => void;
}

interface TableRowProps {
  label: string;
  caption?: string;
  isEmphasized?: boolean;
  cells: readonly TableCell[];
  bestIndexes?: readonly number[];
}

export function TableRow({
  label,
  caption,
  isEmphasized = false,
  cells,
  bestIndexes = [],
}: TableRowProps): ReactNode {
  const styles = useStyles();
  const { isStacked, labelWidth } = useTableLayout();

  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <PinnedView style={[styles.label, isStacked && styles.stackedLabel, { width: labelWidth }]}>
        <Text
          variant="caption"
          weight={isEmphasized || isStacked ? 'semibold' : 'medium'}
          style={styles.text}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="small" color="textSecondary" style={styles.text}>
            {caption}
          </Text>
        ) : null}
      </PinnedView>
      <View style={styles.cells}>
        {cells.map((cell, index) => (
          <Cell
            key={cell.visit.id}
            rowLabel={label}
            isBest={bestIndexes.includes(index)}
            {...cell}
          />
        ))}
      </View>
    </View>
  );
}

interface CellProps extends TableCell {
  rowLabel: string;
  isBest: boolean;
}

function Cell({
  rowLabel,
  isBest,
  visit,
  text,
  graphic,
  accessibilityText = text,
  caption,
  captionColor = 'textSecondary',
  onPress,
}: CellProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const { columnWidth, hasWideColumns } = useTableLayout();
  const bestLabel = isBest && t({ message: 'best', context: 'table cell' });
  const plainVariant = hasWideColumns ? 'caption' : 'small';
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'link' : 'group'}
      onPress={onPress}
      aria-label={compact([
        rowLabel,
        visit.addressLabel,
        accessibilityText,
        caption,
        bestLabel,
      ]).join(', ')}
      style={[styles.cell, isBest && styles.bestCell, { width: columnWidth - 2 * CELL_MARGIN }]}
    >
      <Row aria-hidden gap="xs" style={styles.value}>
        {text ? (
          <Text
            // An amount that is slightly too wide shrinks rather than break between its digits.
            adjustsFontSizeToFit
            numberOfLines={1}
            variant={graphic ? 'body' : plainVariant}
            weight={isBest ? 'semibold' : 'regular'}
            color={isBest ? 'primary' : 'text'}
            align="center"
            style={styles.text}
          >
            {text}
          </Text>
        ) : null}
        {graphic}
      </Row>
      {caption ? (
        <Text variant="small" color={captionColor} align="center">
          {caption}
        </Text>
      ) : null}
      {isBest && (
        <View style={styles.markPosition}>
          <BestMark />
        </View>
      )}
    </Container>
  );
}

/** Marks a best cell by shape as well as by colour. */
export function BestMark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon icon={Check} size={10} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  cells: { flexDirection: 'row' },
  stackedRow: { paddingBottom: SPACING.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  label: { justifyContent: 'center', padding: SPACING.xs },
  stackedLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  text: { flexShrink: 1 },
  cell: {
    gap: 2,
    margin: CELL_MARGIN,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
  },
  bestCell: { backgroundColor: colors.primaryContainer },
  value: { minHeight: 24, justifyContent: 'center', paddingVertical: 1 },
  markPosition: { position: 'absolute', top: -SPACING.xs, right: -CELL_MARGIN },
  mark: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
