export type FleetParamList = Record<never, never>;
