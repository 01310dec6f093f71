import type * as english from '../en/fleet';

export const fleet: typeof english.fleet = {};

export const fleetErrors: typeof english.fleetErrors = {};
