export * from './company';
export * from './contracts';
export * from './errorCodes';
export * from './member';
export * from './schemas';
export * from './timeZones';
