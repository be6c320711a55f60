export * from './parseNumber';
