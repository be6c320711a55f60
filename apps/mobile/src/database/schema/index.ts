export * from './articles';
export * from './device';
export * from './notebook';
export * from './sync';
