import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { useJobQueue } from '../../context/JobQueueContext';
import { type JobStore } from '../../services/serviceJob/jobStore';
import { subscribeToNothing } from '../common/subscribeToNothing';

/** Returns what `select` reads from the store. While `isActive`, it renders again when that content changes. */
export function useJobStoreValue<Value>(select: (store: JobStore) => Value, isActive = true): Value {
  const { store } = useJobQueue();
  const valueRef = useRef<Value | undefined>(undefined);
  return useSyncExternalStore(isActive ? store.subscribe : subscribeToNothing, () => {
    const value = replaceEqualDeep(valueRef.current, select(store));
    valueRef.current = value;
    return value;
  });
}

/** As `useJobStoreValue`, but a screen below the checklist does not render for each tick. */
export function useFocusedJobStoreValue<Value>(select: (store: JobStore) => Value): Value {
  return useJobStoreValue(select, useIsFocused());
}
