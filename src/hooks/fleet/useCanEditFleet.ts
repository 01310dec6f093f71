import { useIsOnline } from '../../context/ConnectivityContext';
import { useSession } from '../../context/SessionContext';

/** Only the server writes fleet data, so a change needs both Pro and a connection. */
export function useCanEditFleet(): boolean {
  const { planState } = useSession();
  return useIsOnline() && planState === 'pro';
}
