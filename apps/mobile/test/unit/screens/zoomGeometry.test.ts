import { expect, test } from 'vitest';

import {
  limitTranslation,
  NO_ZOOM,
  scaleAroundPoint,
} from '../../../src/screens/PhotoViewer/zoomGeometry';

const PHOTO = { width: 2000, height: 1000 };
const VIEWPORT = { width: 400, height: 800 };

test('keeps the point under the fingers still', () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.5, 1],
  [50, 5],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('stops a drag at the edge of the photo', () => {
  expect(limitTranslation({ scale: 2, x: 900, y: 0 }, PHOTO, VIEWPORT).x).toBe(200);
});

test('centres the photo on an axis where it fits', () => {
  expect(limitTranslation({ scale: 2, x: 0, y: 90 }, PHOTO, VIEWPORT).y).toBe(0);
});
