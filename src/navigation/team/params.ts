export type TeamParamList = Record<never, never>;
