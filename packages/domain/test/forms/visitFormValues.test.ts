import { expect, test } from 'vitest';

import { createVisitFormSchema, formatVisitFormValues, rebaseVisitFormEdit } from '../../src';
import { buildVisitFields, buildVisitFormValues } from '../factories';

const VISITED_AT = '2027-01-08T12:00:00.000Z';
const formatNumber = (value: number | null) => String(value ?? '');

test('formatted values parse back to the same fields', () => {
  const fields = buildVisitFields({
    floor: 0,
    bedrooms: 1,
    contactName: 'Sophie',
    contactPhone: '06 39 98 12 34',
    monthlyCharges: 120,
    annualPropertyTax: 980,
    renovationCost: 0,
  });

  const values = formatVisitFormValues(fields, formatNumber);

  expect(createVisitFormSchema(Date.parse(VISITED_AT)).parse(values)).toEqual(fields);
});

test('floor and rooms start empty', () => {
  const values = formatVisitFormValues(
    { listingType: 'sale', visitedAt: VISITED_AT },
    formatNumber,
  );

  expect(values).toMatchObject({ floor: '', rooms: '' });
});

test('rebasing takes the saved value of an unedited field', () => {
  const edit = { values: buildVisitFormValues(), baseValues: buildVisitFormValues() };

  const { values, baseValues } = rebaseVisitFormEdit(edit, buildVisitFormValues({ price: '1' }));

  expect([values.price, baseValues.price]).toEqual(['1', '1']);
});

test('rebasing keeps an edited text and the text that it started from', () => {
  const edit = {
    values: buildVisitFormValues({ notes: 'Edited' }),
    baseValues: buildVisitFormValues({ notes: 'Initial' }),
  };

  const { values, baseValues } = rebaseVisitFormEdit(
    edit,
    buildVisitFormValues({ notes: 'Pulled' }),
  );

  expect([values.notes, baseValues.notes]).toEqual(['Edited', 'Initial']);
});
