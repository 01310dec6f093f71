import { deleteVehicleContract, isTransientErrorCode, type AppError } from '@rigwright/domain';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { callFunction } from '../../services/common/callFunction';
import { countAttachments } from '../../services/fleet/historyService';

const MAX_RETRY_COUNT = 3;

/** The vehicle disappears before its files do, so the user cannot repeat an interrupted deletion; this does. */
export function useVehicleDeletion(vehicleId: string): UseMutationResult<void, AppError, void> {
  const { scope } = useSession();
  return useMutation<void, AppError>({
    mutationFn: () => callFunction(scope.firebase, deleteVehicleContract, { vehicleId }),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientErrorCode(error.errorCode),
  });
}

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
