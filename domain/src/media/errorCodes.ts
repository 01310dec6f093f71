export type MediaErrorCode = never;
