export * from './validation';
export * from './callable';
export * from './collection';
export * from './date';
export * from './language';
export * from './severity';
