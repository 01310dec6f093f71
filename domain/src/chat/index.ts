export * from './chat';
export * from './contracts';
export * from './errorCodes';
export * from './message';
export * from './outcome';
