import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Lets the next navigation leave without a question. Call it after a successful save. */
  allowLeaving: () => void;
}

/** Holds back Back and the swipe gesture while `isDirty`. Render `DiscardSheet` with the result. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction !== null) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
