import { type FirebaseClient } from '../../adapters/firebaseClient';
import { restartNetwork } from './restartNetwork';

export const STALL_TIMEOUT_MS = 10_000;

const lastRestartTimes = new WeakMap<FirebaseClient, number>();

/**
 * Restarts the network once unless the returned function is called within `STALL_TIMEOUT_MS`. On a weak
 * signal the system reports no network change, so nothing else ends the SDK's backoff or a stalled stream.
 * Listeners that stall together share one restart.
 */
export function startStallTimer(firebase: FirebaseClient): () => void {
  const startTime = Date.now();
  const timer = setTimeout(() => {
    if ((lastRestartTimes.get(firebase) ?? -Infinity) > startTime) return;
    lastRestartTimes.set(firebase, Date.now());
    // It rejects only for a terminated client, which has no listener left to recover.
    restartNetwork(firebase).catch(() => undefined);
  }, STALL_TIMEOUT_MS);
  return () => clearTimeout(timer);
}
