export type ServiceJobParamList = Record<never, never>;
