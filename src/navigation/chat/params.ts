export type ChatParamList = Record<never, never>;
