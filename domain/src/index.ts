// `common` is first because it configures Yup for the schemas of the other modules.
export * from './common';
export * from './account';
export * from './billing';
export * from './catalog';
export * from './chat';
export * from './errors';
export * from './faultCode';
export * from './fleet';
export * from './make';
export * from './media';
export * from './number';
export * from './serviceJob';
export * from './symptom';
export * from './team';
