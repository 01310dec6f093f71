import { type Message } from '@rigwright/domain';
import { type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { sizes } from '../../../theme';
import { useReducedMotion } from '../../common';

/** `answerTop` follows new text only while the top of its answer, with the severity, stays in view. */
type FollowMode = 'answerTop' | 'end' | 'off';

interface ThreadScroll {
  listRef: RefObject<FlashListRef<Message> | null>;
  isFarFromEnd: boolean;
  /** Scrolls to the end and follows new text in `followMode` from then on. */
  jumpToEnd: (followMode: FollowMode) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call when the content or the viewport changes size. */
  followEnd: () => void;
}

const END_TOLERANCE = sizes.touchTarget;

/** Follows a pending question, or the answer at `streamingIndex`, until the user scrolls away. */
export function useThreadScroll(hasPendingQuestion: boolean, streamingIndex: number | null): ThreadScroll {
  const listRef = useRef<FlashListRef<Message>>(null);
  const followModeRef = useRef<FollowMode>('answerTop');
  const lastOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const isMotionReduced = useReducedMotion();

  function getAnswerOffset(): number | null {
    const list = listRef.current;
    if (list === null || hasPendingQuestion || streamingIndex === null) return null;
    const layout = list.getLayout(streamingIndex);
    return layout ? layout.y + list.getFirstItemOffset() : null;
  }

  return {
    listRef,
    isFarFromEnd,
    jumpToEnd(followMode) {
      followModeRef.current = followMode;
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: !isMotionReduced });
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      const isPastAnswerTop = contentOffset.y > (getAnswerOffset() ?? Infinity) + END_TOLERANCE;
      const hasLeftAnswerTop = followModeRef.current === 'answerTop' && isPastAnswerTop;

      // Growing content also increases the distance, so the distance alone does not end the following.
      if (distanceToEnd <= END_TOLERANCE) followModeRef.current = isPastAnswerTop ? 'end' : 'answerTop';
      else if (contentOffset.y < lastOffsetRef.current || hasLeftAnswerTop) followModeRef.current = 'off';
      lastOffsetRef.current = contentOffset.y;
      setIsFarFromEnd(followModeRef.current === 'off' && distanceToEnd > layoutMeasurement.height / 3);
    },
    followEnd() {
      if (followModeRef.current === 'off' || (!hasPendingQuestion && streamingIndex === null)) return;
      const scrollView = listRef.current?.getNativeScrollRef();
      const answerOffset = followModeRef.current === 'answerTop' ? getAnswerOffset() : null;

      // `scrollTo` stops at the end of the content while the answer is shorter than the viewport.
      if (answerOffset === null) scrollView?.scrollToEnd({ animated: false });
      else scrollView?.scrollTo({ y: answerOffset, animated: false });
    },
  };
}
