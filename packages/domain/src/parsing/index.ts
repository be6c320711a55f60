export * from './listing/parseListingText';
export * from './parseNumber';
