import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { useJobQueue } from '../../context/JobQueueContext';
import { type JobStore } from '../../services/serviceJob/jobStore';

/** Returns what `select` reads from the store, and renders again only when its content changes. */
export function useJobStoreValue<Value>(select: (store: JobStore) => Value): Value {
  const { store } = useJobQueue();
  const valueRef = useRef<Value | undefined>(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    const value = replaceEqualDeep(valueRef.current, select(store));
    valueRef.current = value;
    return value;
  });
}
