export * from './attachment';
export * from './contracts';
export * from './errorCodes';
export * from './mediaFile';
export * from './transfer';
