import { expect, test } from 'vitest';

import { computeTableLayout } from '../../../src/screens/Compare/tableLayout';

const CONSTRAINTS = { windowWidth: 390, fontScale: 1, columnCount: 3, longestPriceLength: 9 };

test('puts the labels beside three columns at 390 pt', () => {
  expect(computeTableLayout(CONSTRAINTS).isStacked).toBe(false);
});

test('fits four columns at 320 pt by stacking the labels', () => {
  const layout = computeTableLayout({ ...CONSTRAINTS, windowWidth: 320, columnCount: 4 });

  expect(layout).toMatchObject({ isStacked: true, tableWidth: layout.visibleWidth });
});

test('scrolls sideways at 200% text size', () => {
  const layout = computeTableLayout({ ...CONSTRAINTS, fontScale: 2 });

  expect(layout.tableWidth).toBeGreaterThan(layout.visibleWidth);
});
