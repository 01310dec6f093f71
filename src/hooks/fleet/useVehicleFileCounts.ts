import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { countAttachments } from '../../services/fleet/historyService';

/** Returns how many reports and manuals the vehicle has; `undefined` until they are counted. */
export function useVehicleFileCounts(vehicleId: string): Record<'reports' | 'manuals', number> | undefined {
  const { scope } = useSession();
  return useQuery({
    queryKey: ['vehicleFileCounts', vehicleId],
    gcTime: 0,
    async queryFn() {
      const [reports, manuals] = await Promise.all([
        countAttachments(scope, vehicleId, 'report'),
        countAttachments(scope, vehicleId, 'manual'),
      ]);
      return { reports, manuals };
    },
  }).data;
}
