import { expect, test } from 'vitest';

import { createVisitFormSchema } from '../../src';
import { buildVisitFormValues } from '../factories';

const schema = createVisitFormSchema(Date.parse('2027-01-08T12:00:00.000Z'));

test.each([
  ['price', '245 000', 245_000],
  ['price', '100,000,000', 100_000_000],
  ['areaM2', '48,5', 48.5],
  ['areaM2', '10000', 10_000],
  ['floor', '-5', -5],
  ['floor', '0', 0],
  ['floor', '200', 200],
  ['rooms', '50', 50],
  ['bedrooms', '0', 0],
  ['bedrooms', ' ', null],
  ['contactName', ' ', null],
  ['contactPhone', '06.39.98.12.34', '06.39.98.12.34'],
  ['listingUrl', ' www.example.fr/annonce?id=4 ', 'https://www.example.fr/annonce?id=4'],
  ['listingUrl', 'example.fr:8080', 'https://example.fr:8080'],
  ['listingUrl', 'http://example.fr', 'http://example.fr'],
  ['listingUrl', ' ', null],
  ['visitedAt', '2028-01-08T12:00:00.000Z', '2028-01-08T12:00:00.000Z'],
])('reads %s typed as %j', (field, text, expected) => {
  expect(schema.parse(buildVisitFormValues({ [field]: text }))[field]).toBe(expected);
});

test.each([
  ['addressLabel', 'blank', ' '],
  ['addressLabel', 'too long', 'a'.repeat(201)],
  ['price', 'blank', ''],
  ['price', '0', '0'],
  ['price', 'too high', '100000001'],
  ['price', 'not a number', 'cheap'],
  ['areaM2', '0', '0'],
  ['areaM2', 'too high', '10001'],
  ['areaM2', 'ambiguous', '9,125'],
  ['floor', 'blank', ''],
  ['floor', 'too low', '-6'],
  ['floor', 'too high', '201'],
  ['rooms', '0', '0'],
  ['rooms', 'too high', '51'],
  ['rooms', 'a fraction', '2,5'],
  ['bedrooms', 'too high', '51'],
  ['bedrooms', 'not a number', 'two'],
  ['visitedAt', 'over a year ahead', '2028-01-08T12:01:00.000Z'],
  ['contactName', 'too long', 'a'.repeat(61)],
  ['notes', 'too long', 'a'.repeat(10_001)],
  ['listingUrl', 'not HTTP or HTTPS', 'javascript:alert(1)'],
  ['listingUrl', 'an email address', 'agent@example.fr'],
  ['listingUrl', 'one word', 'agency'],
  ['monthlyCharges', 'negative', '-1'],
])('reports %s when it is %s', (field, _title, text) => {
  const { error } = schema.safeParse(buildVisitFormValues({ [field]: text }));

  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});
