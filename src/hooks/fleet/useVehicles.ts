import { getVehicleLabel, type Vehicle } from '@rigwright/domain';
import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { createVehiclesQuery } from '../../services/fleet/fleetQueries';
import { useLiveQuery, type LiveQueryResult } from '../common/useLiveQuery';

function compareVehicles(first: Vehicle, second: Vehicle): number {
  return (
    Number(first.status === 'retired') - Number(second.status === 'retired') ||
    getVehicleLabel(first).localeCompare(getVehicleLabel(second))
  );
}

/** Returns the company's vehicles by name, the retired ones last. */
export function useVehicles(): LiveQueryResult<Vehicle[]> {
  const { scope } = useSession();
  const result = useLiveQuery(useMemo(() => createVehiclesQuery(scope), [scope]));
  const data = useMemo(() => result.data && [...result.data].sort(compareVehicles), [result.data]);
  return { ...result, data };
}

/** `data` is `null` if `vehicleId` is `null` or the vehicle has been deleted. */
export function useVehicle(vehicleId: string | null): LiveQueryResult<Vehicle | null> {
  const { scope } = useSession();
  const result = useLiveQuery(useMemo(() => createVehiclesQuery(scope), [scope]));
  if (vehicleId === null) return { ...result, data: null };
  return { ...result, data: result.data && (result.data.find(({ id }) => id === vehicleId) ?? null) };
}
