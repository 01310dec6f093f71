export * from './company';
export * from './errorCodes';
export * from './member';
