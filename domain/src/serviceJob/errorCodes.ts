export type ServiceJobErrorCode = never;
