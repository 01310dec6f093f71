import { rankServicePlans, type PlanWithStatus, type ServicePlan } from '@rigwright/domain';
import { useMemo, useState } from 'react';

import { useIsOnline } from '../../context/ConnectivityContext';
import { useSession } from '../../context/SessionContext';
import { createServicePlanQuery, createServicePlansQuery } from '../../services/fleet/fleetQueries';
import { combineResults } from '../common/combineResults';
import { useLiveQuery, type LiveQueryResult } from '../common/useLiveQuery';
import { useToday } from './useToday';
import { useVehicles } from './useVehicles';

/** Returns the plans of `vehicleId`, or of the whole fleet, with their vehicle and status, most urgent first. */
export function useServicePlans(vehicleId?: string): LiveQueryResult<PlanWithStatus[]> {
  const { scope } = useSession();
  const today = useToday();
  const vehicles = useVehicles();
  const plans = useLiveQuery(useMemo(() => createServicePlansQuery(scope), [scope]));

  const data = useMemo(() => {
    if (plans.data === undefined || vehicles.data === undefined) return undefined;
    const selectedVehicles = vehicles.data.filter(({ id }) => vehicleId === undefined || id === vehicleId);
    return rankServicePlans(plans.data, selectedVehicles, today);
  }, [plans.data, today, vehicleId, vehicles.data]);

  return combineResults(data, [plans, vehicles]);
}

/**
 * Returns a plan with its checklist as the server first confirmed it, so that a form neither starts from an
 * outdated copy nor changes while it is edited. Offline, it returns the cached copy.
 */
export function useServicePlanSnapshot(planId: string): LiveQueryResult<ServicePlan | null> {
  const { scope } = useSession();
  const isOnline = useIsOnline();
  const result = useLiveQuery(useMemo(() => createServicePlanQuery(scope, planId), [planId, scope]));
  const [snapshot, setSnapshot] = useState<ServicePlan | null>();
  const isUsable = result.isConfirmed || !isOnline;
  if (snapshot === undefined && result.data !== undefined && isUsable) setSnapshot(result.data);
  return { ...result, data: snapshot };
}
