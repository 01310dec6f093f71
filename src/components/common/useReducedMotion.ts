import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

/** Returns whether the system's reduced motion setting is on, and follows changes to it. */
export function useReducedMotion(): boolean {
  // AccessibilityInfo answers only after the first render, which can already start an animation.
  const wasEnabledAtLaunch = useReducedMotionAtLaunch();
  const [isEnabled, setIsEnabled] = useState(wasEnabledAtLaunch);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isNowEnabled) => {
      if (isNowEnabled !== wasEnabledAtLaunch) setIsEnabled(isNowEnabled);
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, [wasEnabledAtLaunch]);

  return isEnabled;
}
