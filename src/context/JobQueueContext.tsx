import {
  createContext,
  useEffect,
  useMemo,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { type JobStore } from '../services/serviceJob/jobStore';
import { openJobStore } from '../services/serviceJob/openJobStore';
import { useAuth } from './AuthContext';
import { useIsOnline } from './ConnectivityContext';
import { useDependencies } from './DependenciesContext';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

interface JobQueue {
  store: JobStore;
  /** Starts a new listener after one has ended with an error. */
  restartListener: () => void;
}

const JobQueueContext = createContext<JobQueue | null>(null);

/** Keeps the open jobs on the device and uploads queued edits for as long as the session lasts. */
export function JobQueueProvider({ children }: PropsWithChildren): ReactElement {
  const dependencies = useDependencies();
  const { deviceCache } = useAuth();
  const { scope, member } = useSession();
  const isOnline = useIsOnline();
  const [restartCount, restartListener] = useReducer((count: number) => count + 1, 0);

  const jobQueue = useMemo(() => {
    if (deviceCache === null) throw new Error('JobQueueProvider requires a signed-in user');
    return { store: openJobStore(dependencies, scope, member.id, deviceCache), restartListener };
  }, [dependencies, deviceCache, member.id, scope]);
  const { store } = jobQueue;

  useEffect(() => store.start(), [restartCount, store]);

  useEffect(() => {
    store.setUploadEnabled(isOnline);
    // The system suspends timers in the background.
    const subscription = AppState.addEventListener('change', store.uploadNow);
    return () => {
      subscription.remove();
      store.setUploadEnabled(false);
    };
  }, [isOnline, store]);

  return <JobQueueContext value={jobQueue}>{children}</JobQueueContext>;
}

export function useJobQueue(): JobQueue {
  return useRequiredContext(JobQueueContext, 'JobQueueProvider');
}
