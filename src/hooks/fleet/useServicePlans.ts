import { rankServicePlans, type PlanWithStatus, type ServicePlan } from '@rigwright/domain';
import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { createServicePlanQuery, createServicePlansQuery } from '../../services/fleet/fleetQueries';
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

  return {
    data,
    error: plans.error ?? vehicles.error,
    retry() {
      plans.retry();
      vehicles.retry();
    },
  };
}

/** Returns one plan with its checklist. `data` is `null` if `planId` is `null` or the plan has been deleted. */
export function useServicePlan(planId: string | null): LiveQueryResult<ServicePlan | null> {
  const { scope } = useSession();
  const result = useLiveQuery(
    useMemo(() => (planId === null ? null : createServicePlanQuery(scope, planId)), [planId, scope]),
  );
  return planId === null ? { ...result, data: null } : result;
}
