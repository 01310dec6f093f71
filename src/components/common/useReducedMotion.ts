import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns whether the system's reduced motion setting is on, and follows changes to it. */
export function useReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) setIsEnabled(true);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
