import { useEffect, useReducer, useSyncExternalStore } from 'react';

import { subscribeToNothing } from './subscribeToNothing';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
/** Covers a timer that fires a few milliseconds early. */
const TIMER_MARGIN_MS = 10;

/** Returns the latest of `timestamps` that has passed, or `null`, and renders again when the next one does. */
export function useLastPassed(timestamps: number[]): number | null {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const lastPassed = useSyncExternalStore(subscribeToNothing, () =>
    Math.max(...timestamps.filter((timestamp) => timestamp <= Date.now())),
  );
  const nextTimestamp = Math.min(...timestamps.filter((timestamp) => timestamp > lastPassed));

  useEffect(() => {
    if (nextTimestamp === Infinity) return undefined;
    const timer = setTimeout(
      forceRender,
      Math.min(nextTimestamp - Date.now() + TIMER_MARGIN_MS, MAX_TIMER_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [nextTimestamp]);

  return lastPassed === -Infinity ? null : lastPassed;
}

/** Returns whether `timestamp` has passed, and renders again when it does. `null` never passes. */
export function useHasPassed(timestamp: number | null): boolean {
  return useLastPassed(timestamp === null ? [] : [timestamp]) !== null;
}
