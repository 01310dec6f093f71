import { MINUTE_MS } from '@rigwright/domain';
import { useSyncExternalStore } from 'react';

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Returns the current time rounded down to the minute, and renders again each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}
