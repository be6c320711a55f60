import { expect, test } from 'vitest';

import { computeDraftProgress } from '../../src';
import { buildVisitFormValues } from '../factories';

const NOW_MS = Date.parse('2027-01-08T12:00:00.000Z');

test.each([
  [{}, { missingFields: [], isValid: true }],
  [
    { rooms: '', price: ' ' },
    { missingFields: ['price', 'rooms'], isValid: false },
  ],
  [{ areaM2: '0' }, { missingFields: [], isValid: false }],
])('a draft with %j has the progress %j', (overrides, expectedProgress) => {
  expect(computeDraftProgress(buildVisitFormValues(overrides), NOW_MS)).toEqual(expectedProgress);
});
