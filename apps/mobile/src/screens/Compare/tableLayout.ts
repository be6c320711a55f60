import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

export const TABLE_PADDING = SPACING.sm;
const TABLE_BORDER_WIDTH = 1;
const TABLE_INSETS = 2 * (TABLE_PADDING + TABLE_BORDER_WIDTH);

// At the default text size.
const LABEL_WIDTH = 112;
const MIN_COLUMN_WIDTH = 66;
const PRICE_CHARACTER_WIDTH = 7.4;
/** From this width, a cell's value is set in the larger type. */
const WIDE_COLUMN_WIDTH = 76;

export interface TableLayout {
  /** True when each label is above its cells, because the columns need the whole width. */
  isStacked: boolean;
  hasWideColumns: boolean;
  labelWidth: number;
  columnWidth: number;
  /** Exceeds `visibleWidth` when even the stacked table has to scroll sideways. */
  tableWidth: number;
  visibleWidth: number;
}

interface TableConstraints {
  windowWidth: number;
  fontScale: number;
  columnCount: number;
  longestPriceLength: number;
}

export function computeTableLayout(constraints: TableConstraints): TableLayout {
  const { windowWidth, fontScale, columnCount, longestPriceLength } = constraints;
  const visibleWidth = windowWidth - 2 * SCREEN_MARGIN;
  const innerWidth = visibleWidth - TABLE_INSETS;
  const minColumnWidth =
    fontScale * Math.max(MIN_COLUMN_WIDTH, longestPriceLength * PRICE_CHARACTER_WIDTH);
  const isStacked = fontScale * LABEL_WIDTH + columnCount * minColumnWidth > innerWidth;
  const sideLabelWidth = isStacked ? 0 : fontScale * LABEL_WIDTH;
  const columnWidth = Math.max(minColumnWidth, (innerWidth - sideLabelWidth) / columnCount);

  return {
    isStacked,
    hasWideColumns: columnWidth / minColumnWidth >= WIDE_COLUMN_WIDTH / MIN_COLUMN_WIDTH,
    labelWidth: isStacked ? innerWidth : sideLabelWidth,
    columnWidth,
    tableWidth: Math.max(visibleWidth, TABLE_INSETS + columnCount * minColumnWidth),
    visibleWidth,
  };
}
