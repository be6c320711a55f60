export * from './borrowingCapacity';
export * from './calculatorForms';
export * from './loan';
export * from './purchaseCostRates';
export * from './purchaseCosts';
export * from './rentalYield';
export * from './visitCosts';
