import { MINUTE_MS } from '@rigwright/domain';
import { useSyncExternalStore } from 'react';

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Returns the current time rounded up to the minute, and renders again each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, () => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS);
}
