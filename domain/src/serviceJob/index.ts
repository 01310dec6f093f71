export * from './applyJobEdits';
export * from './contracts';
export * from './errorCodes';
export * from './jobEdit';
export * from './jobItem';
export * from './serviceJob';
export * from './signature';
