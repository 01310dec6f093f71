import { useCallback, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { spacing } from '../../theme';

interface ScrollState {
  isScrolled: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether a list has left its top. Pass `onScroll` to the list and `isScrolled` to its `Screen`. */
export function useScrollState(): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = useCallback<ScrollState['onScroll']>(
    (event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm),
    [],
  );

  return { isScrolled, onScroll };
}
