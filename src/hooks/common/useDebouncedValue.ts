import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, or at once while `delayMs` is 0. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [debouncedValue, delayMs, value]);

  return delayMs === 0 ? value : debouncedValue;
}
