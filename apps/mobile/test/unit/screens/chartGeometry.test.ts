import { expect, test } from 'vitest';

import {
  computeChartGeometry,
  findTouchedPoint,
  PLOT,
} from '../../../src/screens/Insights/chartGeometry';

const WIDTH = 320;

function buildPoints(prices: number[]) {
  return prices.map((price) => ({ price, unroundedScore: 70 }));
}

test.each([
  { prices: [280_000, 380_000], budget: 350_000 },
  { prices: [280_000, 290_000], budget: 900_000 },
  { prices: [850, 850], budget: 850 },
  { prices: [1, 100_000_000], budget: 5 },
])('keeps the prices $prices and the budget $budget inside the plot', ({ prices, budget }) => {
  const { getX } = computeChartGeometry(buildPoints(prices), budget, WIDTH);
  const positions = [...prices, budget].map(getX);

  expect(Math.min(...positions)).toBeGreaterThan(PLOT.left);
  expect(Math.max(...positions)).toBeLessThan(WIDTH);
});

test('labels the price axis with round amounts', () => {
  const { priceTicks } = computeChartGeometry(buildPoints([281_500, 379_000]), null, WIDTH);

  expect(priceTicks).toEqual([280_000, 320_000, 360_000]);
});

test('finds no point far from the touch', () => {
  const points = buildPoints([280_000, 380_000]);
  const geometry = computeChartGeometry(points, null, WIDTH);

  expect(findTouchedPoint(points, geometry, { locationX: WIDTH / 2, locationY: 0 })).toBeNull();
});
