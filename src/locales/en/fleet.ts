import { type FleetErrorCode } from '@rigwright/domain';

import { type ErrorTable } from '../errorTable';

export const fleet = {};

export const fleetErrors: ErrorTable<FleetErrorCode> = {};
