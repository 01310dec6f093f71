import { useCallback, useSyncExternalStore } from 'react';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Returns whether `timestamp` has passed, and renders again when it does. `null` never passes. */
export function useHasPassed(timestamp: number | null): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (timestamp === null) return () => undefined;
      // The margin covers a timer that fires a millisecond early.
      const timer = setTimeout(onChange, Math.min(timestamp - Date.now() + 10, MAX_TIMER_DELAY_MS));
      return () => clearTimeout(timer);
    },
    [timestamp],
  );
  return useSyncExternalStore(subscribe, () => timestamp !== null && timestamp <= Date.now());
}
