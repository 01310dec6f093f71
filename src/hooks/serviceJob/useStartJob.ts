import { useNavigation } from '@react-navigation/native';
import { startJobContract, type AppError } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';

import { useCallable } from '../common/useCallable';
import { useLanguage } from '../common/useLanguage';

interface JobStart {
  /** A repeat opens the same job, because a vehicle has one open job for each plan. */
  startJob: (vehicleId: string, planId: string | null) => void;
  isStarting: (planId: string | null) => boolean;
  error: AppError | null;
  reset: () => void;
}

/** Starts a job and opens it, after calling `onStarted`. */
export function useStartJob(onStarted?: () => void): JobStart {
  const navigation = useNavigation();
  const language = useLanguage();
  const { mutate, isPending, variables, error, reset } = useCallable(startJobContract);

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
    reset,
  };
}
