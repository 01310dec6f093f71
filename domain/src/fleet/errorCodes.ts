export type FleetErrorCode = never;
