export * from './errors';
export * from './merge';
export * from './params';
export * from './records';
export * from './requests';
export * from './responses';
