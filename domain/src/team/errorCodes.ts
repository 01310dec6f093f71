export type TeamErrorCode = never;
