import { describe, expect, test } from 'vitest';

import { parseNumber, type QuantityType } from '../../src/parsing';
import modelLabelledCases from './cases/typed-numbers.json';

test.each(modelLabelledCases)(
  'reads the $quantityType $text as $expected',
  ({ text, quantityType, expected }) => {
    expect(parseNumber(text, quantityType as QuantityType)).toBe(expected);
  },
);

describe('amount', () => {
  test.each([
    ['  1 250 000  ', 1_250_000],
    ['1.250.000', 1_250_000],
    ['1’250’000', 1_250_000],
    ['1 250,5', 1250.5],
    ['245 000 euros', 245_000],
    ['£385,000', 385_000],
    ['CHF 1’850', 1850],
    ['CHF 1’850.–', 1850],
    ['245 K€', 245_000],
    ['1.1k', 1100],
    [',5', 0.5],
    ['0,500', 0.5],
    ['−5', -5],
    ['-0', 0],
    ['\u202a245 000\u202c', 245_000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, 'amount')).toBe(expected);
  });

  test.each([
    '€',
    'k',
    '-',
    ',',
    '24 50',
    '1,250,50',
    '1.2.3',
    '0x10',
    'Infinity',
    '--5',
    '52 m²',
    '5 %',
  ])('rejects %j', (text) => {
    expect(parseNumber(text, 'amount')).toBeNull();
  });

  test('rejects a number that overflows', () => {
    expect(parseNumber('9'.repeat(400), 'amount')).toBeNull();
  });
});

describe('area', () => {
  test.each([
    ['81,45 M²', 81.45],
    ['52 m2', 52],
    ['1 200,5', 1200.5],
    ['1,200.5', 1200.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, 'area')).toBe(expected);
  });

  test.each(['1.200', '52k', '52 m', '52²', '52 €', '700 sq ft', 'm²'])('rejects %j', (text) => {
    expect(parseNumber(text, 'area')).toBeNull();
  });
});

describe('percent', () => {
  test.each([
    ['0,36%', 0.36],
    ['.5', 0.5],
    ['3.', 3],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, 'percent')).toBe(expected);
  });

  test.each(['%', '3,5,1', '3k'])('rejects %j', (text) => {
    expect(parseNumber(text, 'percent')).toBeNull();
  });
});

describe('integer', () => {
  test.each([
    ['03', 3],
    ['+4', 4],
    ['– 1', -1],
    ['2,0', 2],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumber(text, 'integer')).toBe(expected);
  });

  test.each(['2/5', '3 4', '2e', '3½'])('rejects %j', (text) => {
    expect(parseNumber(text, 'integer')).toBeNull();
  });
});
