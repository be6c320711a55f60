import * as fc from 'fast-check';
import { zipObject } from 'es-toolkit';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { buildFileName } from '../../../src/reports/buildFileName';
import { buildVisitTable, type TableLabels } from '../../../src/reports/buildVisitTable';
import { type Cell, serializeCsv } from '../../../src/reports/serializeCsv';
import { buildVisitFields } from '../../support/factories';
import { openLocalSearch } from '../stores/openLocalSearch';

const LABELS: TableLabels = { getLabel: (labelId) => labelId, getMemberName: () => 'Camille' };

function readBackCell(cell: Cell) {
  return Papa.parse<string[]>(serializeCsv([[cell]], 'en'), { delimiter: ',' }).data[0]?.[0];
}

describe('buildVisitTable', () => {
  test('gives a visit its facts, its score and its ratings', async () => {
    const { search, visitId, brightnessId } = await openLocalSearch();
    search.visits.updateVisit(visitId, { price: 240_000, areaM2: 48 });
    search.ratings.setRatings(visitId, { [brightnessId]: 0 });

    const [headers, cells] = buildVisitTable(search, LABELS);

    expect(zipObject(headers!.map(String), cells!)).toMatchObject({
      addressLabel: 'Rue Bonnand',
      'pricePerM2 (EUR)': 5_000,
      'score (Camille)': 0,
      'Brightness (Camille)': 0,
      'Shops (Camille)': null,
    });
  });

  test('lists every visit, best score first and unrated last', async () => {
    const { search, brightnessId } = await openLocalSearch();
    for (const [addressLabel, stars] of [
      ['Fair', 3],
      ['Ideal', 5],
    ] as const) {
      const visitId = search.visits.createVisit(buildVisitFields({ addressLabel }));
      search.ratings.setRatings(visitId, { [brightnessId]: stars });
    }

    const addresses = buildVisitTable(search, LABELS).map(([address]) => address);

    expect(addresses).toEqual(['addressLabel', 'Ideal', 'Fair', 'Rue Bonnand']);
  });
});

describe('serializeCsv', () => {
  test.each([
    ['en', '\uFEFFÉtage,48.5,-1,,2027-01-07 09:05\r\n5343.75'],
    ['fr', '\uFEFFÉtage;48,5;-1;;2027-01-07 09:05\r\n5343,75'],
  ] as const)('writes the %s dialect', (locale, expected) => {
    const rows = [['Étage', 48.5, -1, null, new Date(2027, 0, 7, 9, 5)], [5343.7512]];

    expect(serializeCsv(rows, locale)).toBe(expected);
  });

  test('keeps quotes, delimiters and line breaks in one cell', () => {
    const text = 'Rue "Neuve", Lyon; 2e\nétage';

    expect(readBackCell(text)).toBe(text);
  });

  test.each([
    '0639981234',
    '+33 6 39 98 12 34',
    '3/4',
    '50%',
    '300 €',
    '1e5',
    '8 mai 1945',
    'May 8',
    '- Bright and quiet',
  ])('marks %s as text', (text) => {
    expect(readBackCell(text)).toBe(`\u200B${text}`);
  });

  test('leaves a street address unchanged', () => {
    expect(readBackCell('12 rue Neuve')).toBe('12 rue Neuve');
  });

  test.each(['=A1', '+A1', '-A1', '@SUM(A1)', '=A1\nsecond line'])(
    'escapes the formula %j',
    (text) => {
      expect(readBackCell(text)).toBe(`'${text}`);
    },
  );

  test('starts no cell with a formula, whichever delimiter the program splits on', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'=+-@,;"\t\r\n a1') });
    await fc.assert(
      fc.property(fc.array(text), fc.constantFrom('en', 'fr'), (cells, locale) => {
        expect(serializeCsv([cells], locale)).not.toMatch(/[\uFEFF,;\t\r\n]"{0,2}[=+\-@]/);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});

test.each([
  ['Visit - 12/14 rue d’Été?', 'Visit - 12 14 rue d Été.pdf'],
  ['é'.repeat(200), `${'é'.repeat(60)}.pdf`],
])('buildFileName gives a name that file systems accept (%#)', (title, expected) => {
  expect(buildFileName(title, 'pdf')).toBe(expected);
});
