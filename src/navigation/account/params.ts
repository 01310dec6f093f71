export type AccountParamList = Record<never, never>;
