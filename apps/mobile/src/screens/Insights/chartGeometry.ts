import { MAX_SCORE } from '@property-visit-notes/domain';
import { minBy, range } from 'es-toolkit';

export const CHART_HEIGHT = 190;
export const PLOT = { left: 32, top: 22, bottom: CHART_HEIGHT - 30 };

const SCORE_STEP = 25;
const MAX_PRICE_INTERVAL_COUNT = 4;
const ROUND_STEP_FACTORS = [1, 2, 4, 5, 10];
/** The margin on each side of the prices, as a share of their span. */
const PRICE_MARGIN_SHARE = 0.12;
/** The smallest span as a share of the highest price, so that close prices are drawn close. */
const MIN_PRICE_SPAN_SHARE = 0.1;
/** Half the width of a price label, which must end inside the chart. */
const PRICE_LABEL_RADIUS = 24;
const TOUCH_RADIUS = 28;

interface ChartPoint {
  price: number;
  unroundedScore: number;
}

export interface ChartGeometry {
  getX: (price: number) => number;
  getY: (score: number) => number;
  priceTicks: number[];
  scoreTicks: number[];
}

function listRoundValues(min: number, max: number): number[] {
  const minStep = Math.max(1, (max - min) / MAX_PRICE_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const roundSteps = ROUND_STEP_FACTORS.map((factor) => factor * magnitude);
  const step = Math.min(...roundSteps.filter((roundStep) => roundStep >= minStep));
  return range(Math.ceil(min / step), Math.floor(max / step) + 1).map((index) => index * step);
}

/** Returns scales that show every point and the budget. `points` must not be empty. */
export function computeChartGeometry(
  points: readonly ChartPoint[],
  budget: number | null,
  width: number,
): ChartGeometry {
  const prices = points.map(({ price }) => price).concat(budget ?? []);
  const lowestPrice = Math.min(...prices);
  const highestPrice = Math.max(...prices);
  const priceSpan = Math.max(highestPrice - lowestPrice, highestPrice * MIN_PRICE_SPAN_SHARE);
  const axisSpan = priceSpan * (1 + 2 * PRICE_MARGIN_SHARE);
  const minPrice = (lowestPrice + highestPrice - axisSpan) / 2;

  const lowestScore = Math.min(MAX_SCORE / 2, ...points.map((point) => point.unroundedScore));
  const minScore = Math.floor(lowestScore / SCORE_STEP) * SCORE_STEP;

  const getX = (price: number): number =>
    PLOT.left + ((price - minPrice) / axisSpan) * (width - PLOT.left);
  return {
    getX,
    getY: (score) =>
      PLOT.bottom - ((score - minScore) / (MAX_SCORE - minScore)) * (PLOT.bottom - PLOT.top),
    priceTicks: listRoundValues(Math.max(0, minPrice), minPrice + axisSpan).filter(
      (price) => getX(price) <= width - PRICE_LABEL_RADIUS,
    ),
    scoreTicks: range(minScore, MAX_SCORE + 1, SCORE_STEP),
  };
}

/** Returns the point nearest to a touch, if within reach: points may be closer than a finger's width. */
export function findTouchedPoint<Point extends ChartPoint>(
  points: readonly Point[],
  { getX, getY }: ChartGeometry,
  { locationX, locationY }: { locationX: number; locationY: number },
): Point | null {
  const getDistance = ({ price, unroundedScore }: Point): number =>
    Math.hypot(getX(price) - locationX, getY(unroundedScore) - locationY);
  const nearestPoint = minBy(points, getDistance);
  return nearestPoint && getDistance(nearestPoint) <= TOUCH_RADIUS ? nearestPoint : null;
}
