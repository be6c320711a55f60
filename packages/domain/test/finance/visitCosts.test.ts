import { describe, expect, test } from 'vitest';

import { computeOverBudgetAmount, computeVisitTotalCost } from '../../src';
import { buildSearchFields, buildVisitFields } from '../factories';

describe('computeVisitTotalCost', () => {
  test('adds fees and works to the price of a purchase in euros', () => {
    const visit = buildVisitFields({ price: 200_000, renovationCost: 10_000 });

    expect(computeVisitTotalCost(visit, buildSearchFields())).toEqual({
      listingType: 'sale',
      purchaseFees: 16_431,
      amount: 226_431,
    });
  });

  test.each([{ currency: 'GBP' }, { goal: 'sell' }] as const)(
    'returns null for a sale in a search with %o',
    (searchFields) => {
      expect(computeVisitTotalCost(buildVisitFields(), buildSearchFields(searchFields))).toBeNull();
    },
  );

  test.each([
    { monthlyCharges: 80, areChargesIncluded: false, expected: 980 },
    { monthlyCharges: 80, areChargesIncluded: true, expected: 900 },
    { monthlyCharges: null, areChargesIncluded: false, expected: 900 },
  ])(
    'counts charges of $monthlyCharges once when areChargesIncluded is $areChargesIncluded',
    ({ expected, ...charges }) => {
      const visit = buildVisitFields({ listingType: 'rent', price: 900, ...charges });

      expect(computeVisitTotalCost(visit, buildSearchFields({ goal: 'rent' }))?.amount).toBe(
        expected,
      );
    },
  );
});

describe('computeOverBudgetAmount', () => {
  test('checks a sale on its price alone', () => {
    const visit = buildVisitFields({ price: 368_000, renovationCost: 10_000, monthlyCharges: 150 });

    expect(computeOverBudgetAmount(visit, { goal: 'buy', budget: 350_000 })).toBe(18_000);
  });

  test('checks a rental on its rent with charges', () => {
    const visit = buildVisitFields({ listingType: 'rent', price: 900, monthlyCharges: 80 });

    expect(computeOverBudgetAmount(visit, { goal: 'rent', budget: 950 })).toBe(30);
  });

  test('returns null when amounts with cents meet the budget exactly', () => {
    const visit = buildVisitFields({ listingType: 'rent', price: 800.1, monthlyCharges: 50.2 });

    expect(computeOverBudgetAmount(visit, { goal: 'rent', budget: 850.3 })).toBeNull();
  });

  test.each([
    ['within the budget', 'sale', { goal: 'buy', budget: 400_000 }],
    ['without a budget', 'sale', { goal: 'buy', budget: null }],
    ['in a sell search', 'sale', { goal: 'sell', budget: 100 }],
    ['for a sale in a rent search', 'sale', { goal: 'rent', budget: 100 }],
    ['for a rental in a buy search', 'rent', { goal: 'buy', budget: 100 }],
  ] as const)('returns null %s', (_description, listingType, search) => {
    expect(computeOverBudgetAmount(buildVisitFields({ listingType }), search)).toBeNull();
  });
});
