export * from './accounts';
export * from './articles';
export * from './criteria';
export * from './photos';
export * from './searches';
export * from './visits';
