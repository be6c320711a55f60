export * from './formatEditableNumber';
export * from './listing/parseListingText';
export * from './parseNumber';
