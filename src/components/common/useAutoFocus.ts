import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { durations } from '../../theme';

interface AutoFocusProps {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
}

/** Returns the props that focus a `TextInput` on mount. Android opens no keyboard for a modal that is still appearing. */
export function useAutoFocus(isEnabled: boolean): AutoFocusProps {
  const inputRef = useRef<TextInput>(null);
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timeoutId = setTimeout(() => inputRef.current?.focus(), durations.transition);
    return () => clearTimeout(timeoutId);
  }, [isDelayed]);

  return { ref: inputRef, autoFocus: isEnabled && !isDelayed };
}
