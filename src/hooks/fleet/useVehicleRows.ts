import {
  compareDueStatuses,
  isPlanDue,
  matchesVehicleQuery,
  type PlanWithStatus,
  type Vehicle,
} from '@rigwright/domain';
import { useMemo } from 'react';

import { useServicePlans } from './useServicePlans';

export const VEHICLE_FILTERS = ['all', 'due', 'own', 'customer'] as const;

export type VehicleFilter = (typeof VEHICLE_FILTERS)[number];

export interface VehicleRow {
  vehicle: Vehicle;
  /** The most urgent plan; `undefined` for a vehicle that is retired or has none. */
  nextService: PlanWithStatus | undefined;
}

function matchesFilter({ vehicle, nextService }: VehicleRow, filter: VehicleFilter): boolean {
  if (filter === 'due') return nextService !== undefined && isPlanDue(nextService);
  return filter === 'all' || vehicle.owner === filter;
}

function compareRows({ nextService: first }: VehicleRow, { nextService: second }: VehicleRow): number {
  if (first && second) return compareDueStatuses(first.status, second.status);
  return Number(first === undefined) - Number(second === undefined);
}

/** Returns the `vehicles` that match `query` and `filter`, the one with the most urgent service first. */
export function useVehicleRows(vehicles: Vehicle[], query: string, filter: VehicleFilter): VehicleRow[] {
  const { data: plans } = useServicePlans();
  return useMemo(
    () =>
      vehicles
        .filter((vehicle) => matchesVehicleQuery(vehicle, query))
        .map((vehicle) => ({
          vehicle,
          nextService:
            vehicle.status === 'retired'
              ? undefined
              : plans?.find(({ plan }) => plan.vehicleId === vehicle.id),
        }))
        .filter((row) => matchesFilter(row, filter))
        .sort(compareRows),
    [filter, plans, query, vehicles],
  );
}
