export type MediaParamList = Record<never, never>;
