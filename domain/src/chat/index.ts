export * from './chat';
export * from './contracts';
export * from './errorCodes';
export * from './message';
export * from './outcome';
export { createSearchTokens, parseSearchTerms } from './searchTokens';
export * from './textMatcher';
export * from './workshopLanguage';
