export * from './attachment';
export * from './errorCodes';
