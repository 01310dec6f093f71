import { type Message } from '@rigwright/domain';
import { type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { sizes } from '../../../theme';
import { useReducedMotion } from '../../common';

interface ThreadScroll {
  listRef: RefObject<FlashListRef<Message> | null>;
  isFarFromEnd: boolean;
  /** Scrolls to the end and follows new text from then on. */
  jumpToEnd: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call when the content or the viewport changes size. */
  followEnd: () => void;
}

const END_TOLERANCE = sizes.touchTarget;

/** Follows the end of the thread while `isGrowing`, until the user scrolls up. */
export function useThreadScroll(isGrowing: boolean): ThreadScroll {
  const listRef = useRef<FlashListRef<Message>>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const isMotionReduced = useReducedMotion();

  return {
    listRef,
    isFarFromEnd,
    jumpToEnd() {
      isFollowingRef.current = true;
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: !isMotionReduced });
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      // Growing content also increases the distance, so only an upward scroll ends the following.
      if (distanceToEnd <= END_TOLERANCE) isFollowingRef.current = true;
      else if (contentOffset.y < lastOffsetRef.current) isFollowingRef.current = false;
      lastOffsetRef.current = contentOffset.y;
      setIsFarFromEnd(!isFollowingRef.current && distanceToEnd > layoutMeasurement.height / 3);
    },
    followEnd() {
      if (isGrowing && isFollowingRef.current)
        listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    },
  };
}
