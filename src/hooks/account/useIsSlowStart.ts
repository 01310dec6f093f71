import { useState } from 'react';

import { useHasPassed } from '../common/useHasPassed';

const SERVER_TIMEOUT_MS = 10_000;
/** Long enough for the device cache to answer, so that an offline start shows no error first. */
const CACHE_TIMEOUT_MS = 1_000;

/** Returns whether the component has been mounted for longer than a normal start takes. */
export function useIsSlowStart(isServerUnavailable: boolean): boolean {
  const [mountedAt] = useState(Date.now);
  return useHasPassed(mountedAt + (isServerUnavailable ? CACHE_TIMEOUT_MS : SERVER_TIMEOUT_MS));
}
