import { useNavigation } from '@react-navigation/native';
import { startJobContract, type AppError } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';

import { useCallable } from '../common/useCallable';
import { useLanguage } from '../common/useLanguage';

export interface JobStart {
  /** A repeat opens the same job, because a vehicle has one open job for each plan. */
  startJob: (vehicleId: string, planId: string | null) => void;
  isStarting: (planId: string | null) => boolean;
  error: AppError | null;
  /** The `planId` of the last request, which `error` belongs to. */
  lastPlanId: string | null | undefined;
}

/**
 * Starts a job and opens it, after calling `onStarted`. The caller must stay mounted when the job appears
 * among the open jobs, which can happen before the response arrives.
 */
export function useStartJob(onStarted?: () => void): JobStart {
  const navigation = useNavigation();
  const language = useLanguage();
  const { mutate, isPending, variables, error } = useCallable(startJobContract);

  return {
    startJob(vehicleId, planId) {
      if (isPending) return;
      mutate(
        { jobId: randomUUID(), vehicleId, planId, language },
        {
          onSuccess({ jobId }) {
            onStarted?.();
            navigation.navigate('ServiceJob', { jobId });
          },
        },
      );
    },
    isStarting: (planId) => isPending && variables.planId === planId,
    error,
    lastPlanId: variables?.planId,
  };
}
