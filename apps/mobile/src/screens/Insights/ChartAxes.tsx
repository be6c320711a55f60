import { Fragment, type ReactNode } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { useFormatters } from '../../i18n/formatters';
import { TEXT_STYLES, useTheme } from '../../theme';
import { CHART_HEIGHT, type ChartGeometry, PLOT } from './chartGeometry';

const LABEL_GAP = 6;
/** From the middle of a label's digits to its baseline. */
const BASELINE_OFFSET = 4;

interface ChartAxesProps {
  geometry: ChartGeometry;
  width: number;
  currency: string;
  budget: number | null;
  budgetLabel: string;
}

/** The grid, the labels of both axes and the budget line. */
export function ChartAxes({
  geometry,
  width,
  currency,
  budget,
  budgetLabel,
}: ChartAxesProps): ReactNode {
  const { colors } = useTheme();
  const { formatShortMoney } = useFormatters();
  const { getX, getY, priceTicks, scoreTicks } = geometry;
  const { fontFamily, fontSize } = TEXT_STYLES.small;

  return (
    <G fill={colors.textSecondary} fontFamily={fontFamily} fontSize={fontSize}>
      {scoreTicks.map((score) => (
        <Fragment key={score}>
          <Line
            x1={PLOT.left}
            x2={width}
            y1={getY(score)}
            y2={getY(score)}
            stroke={colors.border}
          />
          <SvgText x={PLOT.left - LABEL_GAP} y={getY(score) + BASELINE_OFFSET} textAnchor="end">
            {String(score)}
          </SvgText>
        </Fragment>
      ))}
      {priceTicks.map((price) => (
        <SvgText key={price} x={getX(price)} y={CHART_HEIGHT - LABEL_GAP} textAnchor="middle">
          {formatShortMoney(price, currency)}
        </SvgText>
      ))}
      {budget !== null && (
        <BudgetLine x={getX(budget)} label={budgetLabel} isLabelOnLeft={getX(budget) > width / 2} />
      )}
    </G>
  );
}

interface BudgetLineProps {
  x: number;
  label: string;
  isLabelOnLeft: boolean;
}

function BudgetLine({ x, label, isLabelOnLeft }: BudgetLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={PLOT.bottom}
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray={[4, 4]}
      />
      <SvgText
        x={isLabelOnLeft ? x - LABEL_GAP : x + LABEL_GAP}
        y={PLOT.top / 2}
        textAnchor={isLabelOnLeft ? 'end' : 'start'}
      >
        {label}
      </SvgText>
    </>
  );
}
